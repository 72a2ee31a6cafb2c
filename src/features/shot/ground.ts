import type {GroundPoint} from '@/types/shot';
import {toRadians} from '@/utils/math';

export function getGroundDistance({x, y}: GroundPoint): number {
  return Math.hypot(x, y);
}

export function getStartLinePoint(
  startDirDeg: number,
  downrangeM: number,
): GroundPoint {
  return {x: downrangeM, y: downrangeM * Math.tan(toRadians(startDirDeg))};
}
