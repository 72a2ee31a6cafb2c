import {StyleSheet} from 'react-native';
import {centeredColumn, colors, radii, spacing} from '@/theme';

export const styles = StyleSheet.create({
  content: centeredColumn,
  notice: {
    alignItems: 'center',
    backgroundColor: colors.control,
    borderRadius: radii.row,
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.md,
    padding: spacing.md,
  },
  noticeText: {flex: 1},
  hint: {padding: spacing.md, textAlign: 'center'},
});
