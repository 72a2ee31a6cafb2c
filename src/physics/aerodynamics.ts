import {toRadians} from '@/utils/math';
import type {LaunchConditions} from './impact';

const GRAVITY_MPS2 = 9.81;
const BALL_MASS_KG = 0.04593;
const BALL_RADIUS_M = 0.04267 / 2;
const AIR_DENSITY_KG_PER_M3 = 1.225;
/** ρ·A / 2m: the acceleration per unit of force coefficient and squared speed. */
const FORCE_FACTOR_PER_M =
  (AIR_DENSITY_KG_PER_M3 * Math.PI * BALL_RADIUS_M ** 2) / (2 * BALL_MASS_KG);
/** Spin decays by 4 % per second. */
export const SPIN_RETENTION_PER_S = 0.96;
const SURFACE_MPS_PER_RPM = (2 * Math.PI * BALL_RADIUS_M) / 60;

// Drag and lift coefficients as functions of the spin ratio r·ω / |v|; docs/model.md describes the fit.
const BASE_DRAG = 0.17;
const DRAG_PER_SPIN_RATIO = 0.56;
const MAX_DRAG = 0.38;
const LIFT_SCALE = 0.64;
const LIFT_EXPONENT = 0.57;
const MAX_LIFT = 0.35;
// The spin ratios at which each coefficient reaches its maximum. Without a JIT, a comparison is much cheaper than Math.min.
const MAX_DRAG_SPIN_RATIO = (MAX_DRAG - BASE_DRAG) / DRAG_PER_SPIN_RATIO;
const MAX_LIFT_SPIN_RATIO = (MAX_LIFT / LIFT_SCALE) ** (1 / LIFT_EXPONENT);

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The unit vector perpendicular to the launch velocity, rotated about it by spinAxisDeg. */
export function computeSpinAxis({
  launchDeg,
  startDirDeg,
  spinAxisDeg,
}: LaunchConditions): Vector {
  const launchRad = toRadians(launchDeg);
  const startRad = toRadians(startDirDeg);
  const cosTilt = Math.cos(toRadians(spinAxisDeg));
  const sinTilt = Math.sin(toRadians(spinAxisDeg));

  return {
    x:
      cosTilt * Math.sin(startRad) -
      sinTilt * Math.sin(launchRad) * Math.cos(startRad),
    y:
      -cosTilt * Math.cos(startRad) -
      sinTilt * Math.sin(launchRad) * Math.sin(startRad),
    z: sinTilt * Math.cos(launchRad),
  };
}

/** Writes into output the acceleration in m/s² from gravity, drag (along -v) and Magnus lift (along spinAxis × v). */
export function computeAcceleration(
  output: Vector,
  vx: number,
  vy: number,
  vz: number,
  spinRpm: number,
  spinAxis: Vector,
): void {
  const {x: axisX, y: axisY, z: axisZ} = spinAxis;
  const speedMps = Math.sqrt(vx * vx + vy * vy + vz * vz);
  const spinRatio = (SURFACE_MPS_PER_RPM * spinRpm) / speedMps;
  const dragCoefficient =
    spinRatio < MAX_DRAG_SPIN_RATIO
      ? BASE_DRAG + DRAG_PER_SPIN_RATIO * spinRatio
      : MAX_DRAG;
  const liftCoefficient =
    spinRatio < MAX_LIFT_SPIN_RATIO
      ? LIFT_SCALE * spinRatio ** LIFT_EXPONENT
      : MAX_LIFT;
  const dragPerS = FORCE_FACTOR_PER_M * dragCoefficient * speedMps;
  const liftPerS = FORCE_FACTOR_PER_M * liftCoefficient * speedMps;

  output.x = liftPerS * (axisY * vz - axisZ * vy) - dragPerS * vx;
  output.y = liftPerS * (axisZ * vx - axisX * vz) - dragPerS * vy;
  output.z =
    liftPerS * (axisX * vy - axisY * vx) - dragPerS * vz - GRAVITY_MPS2;
}
