import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  panel: {paddingHorizontal: spacing.md, paddingTop: spacing.md},
});
