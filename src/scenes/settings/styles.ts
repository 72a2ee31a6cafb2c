import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '@/theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.md},
  panel: {gap: spacing.sm, padding: spacing.md},
  segments: {
    backgroundColor: colors.chip,
    borderRadius: radii.pill,
    paddingHorizontal: 5,
  },
  fullBleed: {marginHorizontal: -spacing.md, marginTop: -spacing.xs},
  privacy: {padding: spacing.lg, textAlign: 'center'},
});
