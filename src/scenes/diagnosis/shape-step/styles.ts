import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  cell: {padding: spacing.xs, width: '33.3%'},
  card: {
    alignItems: 'center',
    borderRadius: radii.row,
    flexGrow: 1,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
    paddingTop: 10,
  },
  label: {marginTop: 6, textAlign: 'center'},
  description: {textAlign: 'center'},
  missButton: {
    alignItems: 'center',
    backgroundColor: colors.control,
    borderColor: colors.glowBorder,
    borderRadius: radii.row,
    borderWidth: sizes.border,
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.md,
    padding: 6,
  },
  missLabel: {flex: 1},
});
