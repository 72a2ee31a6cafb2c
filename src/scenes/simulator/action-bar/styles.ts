import {StyleSheet} from 'react-native';
import {sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    width: '100%',
  },
  action: {flexGrow: 1},
});
