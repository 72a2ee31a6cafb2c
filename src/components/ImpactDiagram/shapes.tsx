import {memo} from 'react';
import {Circle, Line, Path} from 'react-native-svg';
import {colors} from '@/theme';
import {DIAL_RADIUS} from './geometry';

// Each shape is drawn for a right-hander at an angle of 0; ImpactDiagram rotates and mirrors it.

interface HandleShapeProps {
  isActive: boolean;
}

const HALO_RADIUS = 14;

const getHaloOpacity = (isActive: boolean) => (isActive ? 0.55 : 0.25);

export const Dial = memo(function DialView() {
  return (
    <>
      <Circle
        r={DIAL_RADIUS}
        fill={colors.rough}
        stroke={colors.borderStrong}
        strokeOpacity={0.7}
      />
      <Line x1={-DIAL_RADIUS} x2={DIAL_RADIUS} stroke={colors.gridLine} />
      <Line y1={-DIAL_RADIUS} y2={DIAL_RADIUS} stroke={colors.targetLine} />
    </>
  );
});

export const Club = memo(function ClubView({isActive}: HandleShapeProps) {
  return (
    <>
      <Line
        x1={-24}
        y1={13}
        x2={-66}
        y2={19}
        stroke={colors.clubShaft}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M-26 8 H28 C31 29 19 42 3 42 C-13 42 -26 27 -26 8 Z"
        fill={colors.clubHead}
        stroke={colors.borderStrong}
      />
      <Line
        y1={-10}
        y2={8 - DIAL_RADIUS}
        stroke={colors.face}
        strokeWidth={1.5}
        strokeDasharray="2 4"
      />
      <Line
        x1={-32}
        y1={8}
        x2={DIAL_RADIUS}
        y2={8}
        stroke={colors.face}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle
        cx={DIAL_RADIUS - 1}
        cy={8}
        r={HALO_RADIUS}
        fill={colors.face}
        fillOpacity={getHaloOpacity(isActive)}
      />
      <Circle cx={DIAL_RADIUS - 1} cy={8} r={8.5} fill={colors.face} />
    </>
  );
});

export const PathArrow = memo(function PathArrowView({
  isActive,
}: HandleShapeProps) {
  return (
    <>
      <Line
        y1={DIAL_RADIUS - 4}
        y2={-DIAL_RADIUS}
        stroke={colors.path}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle
        cy={-DIAL_RADIUS}
        r={HALO_RADIUS}
        fill={colors.path}
        fillOpacity={getHaloOpacity(isActive)}
      />
      <Path d={`M0 ${-DIAL_RADIUS - 10} l8.5 17 h-17 Z`} fill={colors.path} />
    </>
  );
});
