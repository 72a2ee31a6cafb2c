import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingBottom: spacing.lg,
  },
  retryButton: {marginTop: spacing.xs, minWidth: 130},
  notes: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    left: spacing.md,
    position: 'absolute',
    top: spacing.sm,
  },
  playButton: {
    padding: spacing.xs,
    position: 'absolute',
    right: spacing.xs,
    top: spacing.xs,
  },
  playIcon: {
    backgroundColor: colors.scrim,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    padding: 6,
  },
});
