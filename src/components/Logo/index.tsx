import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '@/theme';
import {PrimaryGradient} from '../PrimaryGradient';
import {styles} from './styles';

/** The tracer of assets/icon.svg. */
const TRACER_PATH =
  'M17.5 61.5C14.6 41 20.4 25.6 35.5 18.9A13 13 0 0 0 37.3 30.2C27 35.6 20.2 45.6 17.5 61.5Z';

export function Logo() {
  return (
    <View aria-hidden style={styles.logo}>
      <PrimaryGradient style={styles.plate} />
      <Svg style={styles.mark} viewBox="10 10 54 54">
        <Path d={TRACER_PATH} fill={colors.text} />
        <Circle cx={47.9} cy={22.7} r={10.8} fill={colors.text} />
      </Svg>
    </View>
  );
}
