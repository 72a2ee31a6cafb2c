import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  text: {maxWidth: 270, textAlign: 'center'},
  button: {minWidth: 190},
});
