import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.md, paddingVertical: 6},
  headline: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap'},
  details: {
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
  },
  stackedLabel: {width: '100%'},
  stackedStat: {width: '50%'},
  label: {flex: 1},
});
