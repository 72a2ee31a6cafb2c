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

/** The direction from the tee to the landing point, in degrees right of the target line. */
export function getFinishDirection({
  lateralM,
  carryM,
}: Pick<Flight, 'lateralM' | 'carryM'>): number {
  const downrangeM = Math.sqrt(Math.max(0, carryM ** 2 - lateralM ** 2));
  return toDegrees(Math.atan2(lateralM, downrangeM));
}
