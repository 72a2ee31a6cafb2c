import {StyleSheet} from 'react-native';
import {sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
