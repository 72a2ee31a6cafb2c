import {useId} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {colors} from '@/theme';

// The shapes of assets/splash-logo.svg.
const PLATE_PATH =
  'M23.2 3H63Q75 3 72.4 15L63.4 57Q60.8 69 48.8 69H9Q-3 69 -0.4 57L8.6 15Q11.2 3 23.2 3Z';
const TRACER_PATH =
  'M17.5 61.5C14.6 41 20.4 25.6 35.5 18.9A13 13 0 0 0 37.3 30.2C27 35.6 20.2 45.6 17.5 61.5Z';

interface LogoProps {
  size?: number;
}

export function Logo({size = 35}: LogoProps) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 -1 74 74">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={1} x2={1} y2={0}>
          <Stop offset={0} stopColor={colors.primaryDark} />
          <Stop offset={1} stopColor={colors.primaryLight} />
        </LinearGradient>
      </Defs>
      <Path d={PLATE_PATH} fill={`url(#${gradientId})`} />
      <G transform="translate(6 6.5) scale(0.8)" fill={colors.text}>
        <Path d={TRACER_PATH} />
        <Circle cx={47.9} cy={22.7} r={10.8} />
      </G>
    </Svg>
  );
}
