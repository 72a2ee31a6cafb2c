import {line} from 'd3-shape';
import type {ScreenPoint} from '@/types/geometry';
import type {AxisTick} from './AxisLabels';

const generateLine = line<ScreenPoint>(
  point => point.x,
  point => point.y,
).digits(1);

export function createLinePath(points: ScreenPoint[]): string {
  return generateLine(points) ?? '';
}

/** A flight in screen coordinates. */
export interface Trace {
  path: string;
  tee: ScreenPoint;
  landing: ScreenPoint;
}

/** points runs from the tee to the landing point, and must not be empty. */
export function createTrace(points: ScreenPoint[]): Trace {
  return {
    path: createLinePath(points),
    tee: points[0]!,
    landing: points.at(-1)!,
  };
}

/** One horizontal line from left to right for each tick. */
export function createGridPath(
  ticks: AxisTick[],
  left: number,
  right: number,
): string {
  return ticks.map(({position}) => `M${left},${position}H${right}`).join('');
}
