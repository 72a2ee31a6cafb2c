import {StyleSheet} from 'react-native';
import {colors, spacing} from '@/theme';

export const styles = StyleSheet.create({
  scene: {backgroundColor: colors.background, flex: 1},
  title: {flex: 1, marginLeft: spacing.xs},
});
