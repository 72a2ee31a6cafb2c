import {StyleSheet} from 'react-native';
import {sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  // On a shared line the texts take the free width; on its own line the control takes it.
  texts: {flexGrow: 1000, justifyContent: 'center'},
  control: {flexGrow: 1, flexShrink: 1},
});
