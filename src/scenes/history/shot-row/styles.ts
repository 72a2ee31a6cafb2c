import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '@/theme';

export const styles = StyleSheet.create({
  row: {marginBottom: spacing.sm, marginHorizontal: spacing.md},
  actions: {
    flexDirection: 'row',
    gap: 6,
    paddingBottom: spacing.sm,
    paddingRight: spacing.md,
  },
  action: {borderRadius: radii.row, gap: 2, width: 74},
  rename: {backgroundColor: colors.track},
  delete: {backgroundColor: colors.primary},

  summary: {
    alignItems: 'center',
    borderRadius: radii.row,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: {flex: 1},
  titleLine: {alignItems: 'baseline', flexDirection: 'row', gap: spacing.sm},
  name: {flex: 1, minWidth: 0},
  line: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
