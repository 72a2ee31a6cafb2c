import {StyleSheet} from 'react-native';
import {sizes} from '@/theme';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  spinner: {height: sizes.icon},
});
