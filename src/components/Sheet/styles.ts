import {StyleSheet} from 'react-native';
import {centeredColumn, colors, radii, spacing} from '@/theme';

export const styles = StyleSheet.create({
  screen: {backgroundColor: colors.background, flex: 1},
  sheet: {
    backgroundColor: colors.panel,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    flex: 1,
  },
  column: {...centeredColumn, flex: 1},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
  },
});
