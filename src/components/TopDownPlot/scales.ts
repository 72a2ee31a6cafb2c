import {scaleLinear} from 'd3-scale';
import type {Extents} from '@/features/shot';
import type {ScreenPoint, Size} from '@/types/geometry';
import type {GroundPoint} from '@/types/shot';

export type GroundExtents = Pick<Extents, 'downrangeM' | 'lateralM'>;

/** Keeps the flight clear of the axis labels and the landing dot inside the frame. */
export const MARGIN = {top: 6, bottom: 22, side: 34};

export function createTopDownScales(
  {downrangeM, lateralM}: GroundExtents,
  {width, height}: Size,
) {
  const lateralScale = scaleLinear(
    [-lateralM, lateralM],
    [MARGIN.side, width - MARGIN.side],
  );
  const downrangeScale = scaleLinear(
    [0, downrangeM],
    [height - MARGIN.bottom, MARGIN.top],
  );

  return {
    lateralScale,
    downrangeScale,
    toScreenPoint: ({x, y}: GroundPoint): ScreenPoint => ({
      x: lateralScale(y),
      y: downrangeScale(x),
    }),
    toGroundPoint: ({x, y}: ScreenPoint): GroundPoint => ({
      x: downrangeScale.invert(y),
      y: lateralScale.invert(x),
    }),
  };
}
