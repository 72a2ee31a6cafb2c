import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {durations} from '@/theme';
import {Touchable} from '../Touchable';
import {styles, THUMB_TRAVEL} from './styles';

const TIMING = {duration: durations.shortMs};

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({label, isOn, onChange}: SwitchProps) {
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(thumbOffset, TIMING)}],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}
