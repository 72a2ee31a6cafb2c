import type {Flight, GroundPoint} from '@/types/shot';
import {toDegrees, toRadians} from '@/utils/math';

export function getGroundDistance({x, y}: GroundPoint): number {
  return Math.hypot(x, y);
}

export function getStartLinePoint(
  startDirDeg: number,
  downrangeM: number,
): GroundPoint {
  return {x: downrangeM, y: downrangeM * Math.tan(toRadians(startDirDeg))};
}

type Finish = Pick<Flight, 'lateralM' | 'carryM'>;

export function getLandingPoint({lateralM, carryM}: Finish): GroundPoint {
  return {x: Math.sqrt(Math.max(0, carryM ** 2 - lateralM ** 2)), y: lateralM};
}

/** The direction from the tee to the landing point, in degrees right of the target line. */
export function getFinishDirection(finish: Finish): number {
  const {x, y} = getLandingPoint(finish);
  return toDegrees(Math.atan2(y, x));
}
