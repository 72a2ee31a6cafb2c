import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  caption: {flexGrow: 1},
});
