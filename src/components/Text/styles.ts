import {StyleSheet} from 'react-native';
import {colors, typography} from '@/theme';

export const variantStyles = StyleSheet.create(typography);

export const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
