import {StyleSheet} from 'react-native';
import {colors, fonts} from '@/theme';

export const styles = StyleSheet.create({
  face: {color: colors.face, fontFamily: fonts.bold},
  path: {color: colors.path, fontFamily: fonts.bold},
  improvement: {color: colors.improvement, fontFamily: fonts.bold},
});
