import {METERS_PER_YARD} from '@/constants/units';
import type {GroundPoint, Shot} from '@/types/shot';
import {getGroundDistance} from './ground';

/** The volume that the charts show: 0 to downrangeM, ±lateralM, 0 to heightM. */
export interface Extents {
  downrangeM: number;
  lateralM: number;
  heightM: number;
}

const DOWNRANGE_FACTOR = 1.1;
const LATERAL_FACTOR = 1.2;
const HEIGHT_FACTOR = 1.25;

const MIN_EXTENTS: Extents = {
  downrangeM: 50 * METERS_PER_YARD,
  lateralM: 20 * METERS_PER_YARD,
  heightM: 1,
};

/** Covers every point of both flights, since a curving ball can swing wider than it lands, and the dispersion outline. */
export function computeExtents(
  shot: Shot,
  ghost: Shot | null,
  dispersion: GroundPoint[] = [],
): Extents {
  let {downrangeM, lateralM, heightM} = MIN_EXTENTS;

  for (const {result} of ghost ? [shot, ghost] : [shot]) {
    heightM = Math.max(heightM, result.apexM * HEIGHT_FACTOR);
    for (const point of result.points) {
      downrangeM = Math.max(
        downrangeM,
        getGroundDistance(point) * DOWNRANGE_FACTOR,
      );
      lateralM = Math.max(lateralM, Math.abs(point.y) * LATERAL_FACTOR);
    }
  }
  for (const point of dispersion) {
    downrangeM = Math.max(downrangeM, point.x);
    lateralM = Math.max(lateralM, Math.abs(point.y));
  }
  return {downrangeM, lateralM, heightM};
}
