import {scaleLinear} from 'd3-scale';
import {type Extents, getGroundDistance} from '@/features/shot';
import type {ScreenPoint, Size} from '@/types/geometry';
import type {FlightPoint} from '@/types/shot';

export type SideExtents = Pick<Extents, 'downrangeM' | 'heightM'>;

export const MARGIN = {top: 12, bottom: 24, left: 44, right: 4};

/** The horizontal axis is ground distance from the tee, so a flight lands at its carry. */
export function createSideScales(
  {downrangeM, heightM}: SideExtents,
  {width, height}: Size,
) {
  const distanceScale = scaleLinear(
    [0, downrangeM],
    [MARGIN.left, width - MARGIN.right],
  );
  const heightScale = scaleLinear(
    [0, heightM],
    [height - MARGIN.bottom, MARGIN.top],
  );

  return {
    distanceScale,
    heightScale,
    toScreenPoint: (point: FlightPoint): ScreenPoint => ({
      x: distanceScale(getGroundDistance(point)),
      y: heightScale(point.z),
    }),
  };
}
