import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {styles} from './styles';

interface NoticeProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function Notice({message, style}: NoticeProps) {
  return (
    <View style={[styles.notice, style]}>
      <Icon name="alert-circle" color="tracer" />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
