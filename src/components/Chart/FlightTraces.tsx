import {Circle, Path} from 'react-native-svg';
import {colors} from '@/theme';
import type {ScreenPoint} from '@/types/geometry';
import {createLinePath} from './paths';

interface TraceProps {
  /** From the tee to the landing point. */
  points: ScreenPoint[];
}

const TRACER_STROKE = {
  fill: 'none',
  stroke: colors.tracer,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function ShotTrace({points}: TraceProps) {
  const path = createLinePath(points);
  const tee = points.at(0);
  const landing = points.at(-1);
  return (
    <>
      <Path d={path} {...TRACER_STROKE} strokeWidth={9} strokeOpacity={0.18} />
      <Path testID="shot-trace" d={path} {...TRACER_STROKE} strokeWidth={3} />
      <Circle cx={tee?.x} cy={tee?.y} r={3} fill={colors.text} />
      <Circle
        testID="landing-dot"
        cx={landing?.x}
        cy={landing?.y}
        r={4.5}
        fill={colors.text}
        stroke={colors.tracer}
        strokeWidth={2.5}
      />
    </>
  );
}

export function GhostTrace({points}: TraceProps) {
  const landing = points.at(-1);
  return (
    <>
      <Path
        testID="ghost-trace"
        d={createLinePath(points)}
        fill="none"
        stroke={colors.ghost}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
      <Circle
        cx={landing?.x}
        cy={landing?.y}
        r={4}
        fill={colors.rough}
        stroke={colors.ghost}
        strokeWidth={2}
      />
    </>
  );
}
