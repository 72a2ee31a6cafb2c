import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {durations} from '@/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {styles} from './styles';

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
}

/** Drawn above its own position in the layout. It absorbs touches, so that none reaches a covered control. */
export function Toast({kind, message}: ToastContent) {
  return (
    <View style={styles.anchor}>
      <Animated.View
        accessible
        role="alert"
        entering={FadeInDown.duration(durations.shortMs)}
        style={styles.toast}>
        {kind === 'success' ? (
          <Icon name="check-circle" color="improvement" />
        ) : (
          <Icon name="alert-circle" color="tracer" />
        )}
        <Text variant="subheading" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}
