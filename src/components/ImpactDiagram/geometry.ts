import {getLateralSign} from '@/features/shot';
import type {ScreenPoint} from '@/types/geometry';
import type {AngleName, Handedness, ShotInputs} from '@/types/shot';
import {toDegrees, toRadians} from '@/utils/math';

export type ImpactAngles = Pick<ShotInputs, AngleName | 'handedness'>;

/** Angles are drawn at twice their size, so that 1° is visible. */
export const ANGLE_MAGNIFICATION = 2;

// In viewBox units, with the ball at the origin and the target toward -y.
export const VIEW_BOX_SIZE = 170;
export const DIAL_RADIUS = 71;

/** Clockwise bearing of each handle from the target line at an angle of 0, for a right-hander. */
const SQUARE_BEARINGS_DEG: Record<AngleName, number> = {
  pathDeg: 0,
  faceDeg: 90,
};

export function getHandlePosition(
  name: AngleName,
  angles: ImpactAngles,
  size: number,
): ScreenPoint {
  const bearingRad = toRadians(
    SQUARE_BEARINGS_DEG[name] + angles[name] * ANGLE_MAGNIFICATION,
  );
  const radius = (DIAL_RADIUS / VIEW_BOX_SIZE) * size;
  return {
    x:
      size / 2 +
      getLateralSign(angles.handedness) * radius * Math.sin(bearingRad),
    y: size / 2 - radius * Math.cos(bearingRad),
  };
}

/** The inverse of getHandlePosition; the result is not snapped or clamped. */
export function getHandleAngle(
  name: AngleName,
  position: ScreenPoint,
  handedness: Handedness,
  size: number,
): number {
  const bearingRad = Math.atan2(
    getLateralSign(handedness) * (position.x - size / 2),
    size / 2 - position.y,
  );
  const rotationRad = bearingRad - toRadians(SQUARE_BEARINGS_DEG[name]);
  // Normalizes rotationRad to ±π, so that the sign changes only opposite the square position.
  return (
    toDegrees(Math.atan2(Math.sin(rotationRad), Math.cos(rotationRad))) /
    ANGLE_MAGNIFICATION
  );
}
