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
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
  },
  stackedLabel: {width: '100%'},
  stackedStat: {width: '50%'},

  // Each column's flex is proportional to its longest text, so columns keep their position.
  label: {flex: 142},
  carry: {flex: 63},
  offline: {flex: 67},
  apex: {flex: 44},
  descent: {flex: 48},
  start: {flex: 50},
  spinAxis: {flex: 53},
  sideSpin: {flex: 78},
});
