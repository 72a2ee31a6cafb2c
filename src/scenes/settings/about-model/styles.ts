import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  limitsTitle: {marginTop: spacing.sm},
});
