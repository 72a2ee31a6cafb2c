import {StyleSheet} from 'react-native';
import {colors} from '@/theme';

export const styles = StyleSheet.create({
  label: {
    backgroundColor: colors.scrim,
    borderRadius: 6,
    overflow: 'hidden',
    position: 'absolute',
    textAlign: 'center',
  },
});
