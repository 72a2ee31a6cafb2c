import {toRadians} from '@/utils/math';
import type {LaunchConditions} from './impact';
import type {AccelerationFunction} from './rungeKutta';

const GRAVITY_MPS2 = 9.81;
const BALL_MASS_KG = 0.04593;
const BALL_RADIUS_M = 0.04267 / 2;
const AIR_DENSITY_KG_PER_M3 = 1.225;
/** ρ·A / 2m: the acceleration per unit of force coefficient and squared speed. */
const FORCE_FACTOR_PER_M =
  (AIR_DENSITY_KG_PER_M3 * Math.PI * BALL_RADIUS_M ** 2) / (2 * BALL_MASS_KG);
/** Spin decays by 4 % per second. */
const SPIN_DECAY_PER_S = -Math.log(0.96);
const RAD_PER_S_PER_RPM = (2 * Math.PI) / 60;

// Drag and lift coefficients as functions of the spin ratio r·ω / |v|; docs/model.md describes the fit.
const BASE_DRAG = 0.17;
const DRAG_PER_SPIN_RATIO = 0.56;
const MAX_DRAG = 0.38;
const LIFT_SCALE = 0.64;
const LIFT_EXPONENT = 0.57;
const MAX_LIFT = 0.35;

/** The unit vector perpendicular to the launch velocity, rotated about it by spinAxisDeg. */
function computeSpinAxis({
  launchDeg,
  startDirDeg,
  spinAxisDeg,
}: LaunchConditions) {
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

/** The ball's acceleration from gravity, drag (along -v) and Magnus lift (along axis × v). */
export function createAccelerationFunction(
  launchConditions: LaunchConditions,
): AccelerationFunction {
  const axis = computeSpinAxis(launchConditions);
  const launchSurfaceSpeedMps =
    BALL_RADIUS_M * launchConditions.spinRpm * RAD_PER_S_PER_RPM;

  return (output, vx, vy, vz, timeS) => {
    const speedMps = Math.sqrt(vx * vx + vy * vy + vz * vz);
    const spinRatio =
      (launchSurfaceSpeedMps * Math.exp(-SPIN_DECAY_PER_S * timeS)) / speedMps;
    const dragCoefficient = Math.min(
      MAX_DRAG,
      BASE_DRAG + DRAG_PER_SPIN_RATIO * spinRatio,
    );
    const liftCoefficient = Math.min(
      MAX_LIFT,
      LIFT_SCALE * spinRatio ** LIFT_EXPONENT,
    );
    const dragPerS = FORCE_FACTOR_PER_M * dragCoefficient * speedMps;
    const liftPerS = FORCE_FACTOR_PER_M * liftCoefficient * speedMps;

    output.x = liftPerS * (axis.y * vz - axis.z * vy) - dragPerS * vx;
    output.y = liftPerS * (axis.z * vx - axis.x * vz) - dragPerS * vy;
    output.z =
      liftPerS * (axis.x * vy - axis.y * vx) - dragPerS * vz - GRAVITY_MPS2;
  };
}
