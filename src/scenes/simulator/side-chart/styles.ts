import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  valueChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'center',
    position: 'absolute',
  },
  notes: {gap: spacing.xs, position: 'absolute', top: spacing.sm},
});
