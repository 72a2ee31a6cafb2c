import {Vector3} from 'three';
import {rangeColors} from '@/theme';
import {toRadians} from '@/utils/math';
import type {GradientStop} from './gradient';

const SKY_RADIUS_M = 4000;

/** offset is the elevation in degrees. */
export const SKY_GRADIENT: GradientStop[] = [
  {offset: -90, color: rangeColors.fog, opacity: 1},
  {offset: -1, color: rangeColors.fog, opacity: 1},
  {offset: 0, color: rangeColors.horizon, opacity: 1},
  {offset: 1.2, color: rangeColors.horizon, opacity: 1},
  {offset: 3.2, color: rangeColors.lowerSky, opacity: 1},
  {offset: 6, color: rangeColors.middleSky, opacity: 1},
  {offset: 10, color: rangeColors.upperSky, opacity: 1},
  {offset: 25, color: rangeColors.zenith, opacity: 1},
  {offset: 90, color: rangeColors.zenith, opacity: 1},
];

/** bearingDeg is clockwise from the target line. */
export function getSkyPoint(bearingDeg: number, elevationDeg: number): Vector3 {
  return new Vector3().setFromSphericalCoords(
    SKY_RADIUS_M,
    toRadians(90 - elevationDeg),
    toRadians(180 - bearingDeg),
  );
}
