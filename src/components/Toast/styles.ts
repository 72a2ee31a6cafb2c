import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  anchor: {
    alignSelf: 'center',
    maxWidth: sizes.maxDialogWidth,
    width: '100%',
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.track,
    borderColor: colors.borderStrong,
    borderRadius: radii.row,
    borderWidth: sizes.border,
    bottom: spacing.md,
    boxShadow: `0 6px 24px ${colors.scrim}`,
    flexDirection: 'row',
    gap: spacing.sm,
    left: spacing.xl,
    padding: 14,
    position: 'absolute',
    right: spacing.xl,
  },
  message: {flex: 1},
});
