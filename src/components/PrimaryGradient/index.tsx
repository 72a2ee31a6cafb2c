import {LinearGradient} from 'expo-linear-gradient';
import type {ViewProps} from 'react-native';
import {colors} from '@/theme';

export function PrimaryGradient(props: ViewProps) {
  return (
    <LinearGradient
      colors={[colors.primaryDark, colors.primaryLight]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      {...props}
    />
  );
}
