import {StyleSheet} from 'react-native';
import {colors, fonts, radii, sizes, spacing, typography} from '@/theme';

export const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    backgroundColor: colors.chrome,
    borderColor: colors.tracer,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typography.heading.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    padding: 0,
  },
});
