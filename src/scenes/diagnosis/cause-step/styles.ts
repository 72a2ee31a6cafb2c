import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  corrections: {gap: spacing.sm},
  inset: {paddingHorizontal: spacing.xs},
  card: {paddingHorizontal: spacing.md, paddingVertical: 10},
  summary: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  summaryLines: {flex: 1},
  coaching: {
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
  },
  noFixCard: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl},
  noFixMessage: {textAlign: 'center'},
});
