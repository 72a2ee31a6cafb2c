import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  heading: {paddingBottom: spacing.xs, paddingHorizontal: spacing.lg},
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  backButton: {flex: 1},
  nextButton: {flex: 2.2},
});
