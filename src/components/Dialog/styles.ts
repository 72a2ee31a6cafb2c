import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    backgroundColor: colors.chip,
    borderColor: colors.borderStrong,
    gap: spacing.md,
    maxWidth: sizes.maxDialogWidth,
    padding: 20,
    width: '100%',
  },
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
  keyboardSpacer: {height: '48%'},
});
