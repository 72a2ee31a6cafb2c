import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
