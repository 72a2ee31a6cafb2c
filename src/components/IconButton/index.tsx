import {ActivityIndicator} from 'react-native';
import {type ColorName, colors, maxFontScales} from '@/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  /** Shows label beneath the icon in this color; without it, label is only for screen readers. */
  labelColor?: ColorName;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  iconColor,
  label,
  labelColor,
  isBusy = false,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, style]}
      {...props}>
      {isBusy ? (
        <ActivityIndicator color={colors.text} style={styles.spinner} />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
      {labelColor && (
        <Text
          variant="caption"
          color={labelColor}
          maxFontSizeMultiplier={maxFontScales.pinned}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
