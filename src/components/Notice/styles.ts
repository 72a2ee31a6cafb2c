import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '@/theme';

export const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.control,
    borderRadius: radii.row,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: {flex: 1},
});
