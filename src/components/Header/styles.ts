import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    backgroundColor: colors.chrome,
    borderColor: colors.glowBorder,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    boxShadow: `0 2px 14px ${colors.glow}`,
    flexDirection: 'row',
    gap: spacing.xs,
    height: sizes.header,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
