import {StyleSheet} from 'react-native';
import {centeredColumn, spacing} from '@/theme';

export const styles = StyleSheet.create({
  bar: {
    ...centeredColumn,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  action: {flexGrow: 1},
  diagnosisButton: {flexGrow: 1, marginLeft: spacing.xs},
});
