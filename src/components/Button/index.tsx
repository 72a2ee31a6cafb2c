import {LinearGradient} from 'expo-linear-gradient';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {colors} from '@/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

const GRADIENTS = {
  primary: [colors.primaryDark, colors.primaryLight],
  secondary: [colors.track, colors.track],
} as const;

interface ButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  icon?: IconName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  onPress,
  style,
}: ButtonProps) {
  return (
    <Touchable onPress={onPress} style={[styles.button, style]}>
      <LinearGradient
        colors={GRADIENTS[variant]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      {icon && <Icon name={icon} size={18} />}
      <Text variant="subheading" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
