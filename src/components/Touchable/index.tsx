import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useActiveField} from '../ActiveField';
import {styles} from './styles';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every tappable control. It applies the active field's typed text before onPress runs. */
export function Touchable({style, onPress, ...props}: TouchableProps) {
  const activeField = useActiveField();

  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      onPress={() => {
        activeField?.finishEditing();
        onPress();
      }}
      {...props}
    />
  );
}
