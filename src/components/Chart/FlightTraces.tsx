import {memo} from 'react';
import {Circle, Path} from 'react-native-svg';
import {colors} from '@/theme';
import type {Trace} from './paths';

const MemoCircle = memo(Circle);

const TRACER_STROKE = {
  fill: 'none',
  stroke: colors.tracer,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function ShotTrace({path, tee, landing}: Trace) {
  return (
    <>
      <Path d={path} {...TRACER_STROKE} strokeWidth={9} strokeOpacity={0.18} />
      <Path testID="shot-trace" d={path} {...TRACER_STROKE} strokeWidth={3} />
      <MemoCircle cx={tee.x} cy={tee.y} r={3} fill={colors.text} />
      <Circle
        testID="landing-dot"
        cx={landing.x}
        cy={landing.y}
        r={4.5}
        fill={colors.text}
        stroke={colors.tracer}
        strokeWidth={2.5}
      />
    </>
  );
}

export function GhostTrace({path, landing}: Trace) {
  return (
    <>
      <Path
        testID="ghost-trace"
        d={path}
        fill="none"
        stroke={colors.ghost}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
      <Circle
        cx={landing.x}
        cy={landing.y}
        r={4}
        fill={colors.rough}
        stroke={colors.ghost}
        strokeWidth={2}
      />
    </>
  );
}
