import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  touchTarget: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    backgroundColor: colors.chip,
    borderRadius: radii.pill,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  selectedChip: {backgroundColor: colors.primary},
});
