import {StyleSheet} from 'react-native';
import {colors, radii} from '@/theme';

export const styles = StyleSheet.create({
  thumbnail: {
    backgroundColor: colors.rough,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
