import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

export function TextButton({label, onPress}: TextButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="subheading" color="tracer">
        {label}
      </Text>
    </Touchable>
  );
}
