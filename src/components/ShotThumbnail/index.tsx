import {scaleLinear} from 'd3-scale';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {simulateCoarseFlight} from '@/features/shot';
import {colors} from '@/theme';
import type {GroundPoint, ShotInputs} from '@/types/shot';
import {createLinePath} from '../Chart';
import {styles} from './styles';

/** The lateral extent is at least this fraction of the carry, so that equal angles look equal for every club. */
const MIN_LATERAL_RATIO = 0.21;
const MIN_EXTENT_M = 1;

interface ShotThumbnailProps {
  inputs: ShotInputs;
  size: number;
}

/** The shot's shape from above, in a 100 × 100 viewBox. */
export const ShotThumbnail = memo(function ShotThumbnailView({
  inputs,
  size,
}: ShotThumbnailProps) {
  const {points, landingPoint, carryM} = simulateCoarseFlight(inputs);
  const lateralExtentM = Math.max(
    MIN_EXTENT_M,
    carryM * MIN_LATERAL_RATIO,
    ...points.map(point => Math.abs(point.y)),
  );
  const lateralScale = scaleLinear([-lateralExtentM, lateralExtentM], [14, 86]);
  const downrangeScale = scaleLinear(
    [0, Math.max(MIN_EXTENT_M, carryM)],
    [90, 13],
  );
  const toScreenPoint = ({x, y}: GroundPoint) => ({
    x: lateralScale(y),
    y: downrangeScale(x),
  });
  const landing = toScreenPoint(landingPoint);

  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect x={37} width={26} height={100} fill={colors.fairwayStripe} />
        <Path
          d={createLinePath(points.map(toScreenPoint))}
          fill="none"
          stroke={colors.tracer}
          strokeLinecap="round"
          strokeWidth={4}
        />
        <Circle cx={landing.x} cy={landing.y} r={4.8} fill={colors.text} />
      </Svg>
    </View>
  );
});
