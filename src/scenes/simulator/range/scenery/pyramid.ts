import type {FlightPoint} from '@/types/shot';
import {toWorldPoint} from '../camera';
import type {Polygon} from './polygon';

const SIDE_COUNT = 5;
const SIDE_RAD = (2 * Math.PI) / SIDE_COUNT;

/** The sides of an upright pyramid. getColor receives the bearing that a side faces. */
export function createPyramid(
  base: FlightPoint,
  radiusM: number,
  heightM: number,
  getColor: (bearingRad: number) => string,
): Polygon[] {
  const apex = toWorldPoint({...base, z: base.z + heightM});
  const getCorner = (bearingRad: number) =>
    toWorldPoint({
      x: base.x + radiusM * Math.cos(bearingRad),
      y: base.y + radiusM * Math.sin(bearingRad),
      z: base.z,
    });

  return Array.from({length: SIDE_COUNT}, (_, index) => ({
    color: getColor((index + 0.5) * SIDE_RAD),
    vertices: [
      getCorner(index * SIDE_RAD),
      getCorner((index + 1) * SIDE_RAD),
      apex,
    ],
  }));
}
