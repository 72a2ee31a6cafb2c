import {StyleSheet} from 'react-native';
import {colors} from '@/theme';

export const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderRadius: 6,
    position: 'absolute',
  },
});
