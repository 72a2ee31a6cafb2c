import {StyleSheet} from 'react-native';
import {centeredColumn, spacing} from '@/theme';

export const styles = StyleSheet.create({
  content: centeredColumn,
  notice: {marginBottom: spacing.sm, marginHorizontal: spacing.md},
  hint: {padding: spacing.md, textAlign: 'center'},
});
