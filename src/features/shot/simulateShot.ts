import {weakMapMemoize} from '@reduxjs/toolkit';
import {CLUB_PRESETS} from '@/constants/clubs';
import {
  COARSE_TIME_STEP_S,
  computeLaunchConditions,
  integrateFlight,
  MIN_LAUNCH_DEG,
} from '@/physics';
import type {Flight, Shot, ShotInputs, ShotResult} from '@/types/shot';
import {toRadians} from '@/utils/math';
import {describeCause} from './cause';
import {getStartLinePoint} from './ground';
import {getLateralSign} from './handedness';
import {getShotLabel} from './label';

/** The only conversion of a flight from the golfer's frame to the range's frame. */
function computeRangeLaunchConditions(inputs: ShotInputs) {
  const launch = computeLaunchConditions(
    inputs,
    CLUB_PRESETS[inputs.clubId].faceWeight,
  );
  const lateralSign = getLateralSign(inputs.handedness);
  return {
    ...launch,
    // Adding 0 converts -0 to 0.
    startDirDeg: lateralSign * launch.startDirDeg + 0,
    spinAxisDeg: lateralSign * launch.spinAxisDeg + 0,
  };
}

export function simulateShot(inputs: ShotInputs): ShotResult {
  const launch = computeRangeLaunchConditions(inputs);
  const flight = integrateFlight(launch);
  const startLineEnd = getStartLinePoint(
    launch.startDirDeg,
    flight.landingPoint.x,
  );

  return {
    ...flight,
    curveM: flight.lateralM - startLineEnd.y,
    startDirDeg: launch.startDirDeg,
    launchDeg: launch.launchDeg,
    spinAxisDeg: launch.spinAxisDeg,
    sideSpinRpm: inputs.spinRpm * Math.sin(toRadians(launch.spinAxisDeg)),
    clubSpeedMph: Math.round(
      inputs.ballSpeedMph / CLUB_PRESETS[inputs.clubId].smashFactor,
    ),
    label: getShotLabel(inputs),
    ...describeCause(inputs),
  };
}

/** The flight of simulateShot in a twentieth of the steps. */
export function simulateCoarseFlight(inputs: ShotInputs): Flight {
  return integrateFlight(
    computeRangeLaunchConditions(inputs),
    COARSE_TIME_STEP_S,
  );
}

/** Memoized on the identity of inputs: a shot that becomes the ghost is not simulated again. */
export const getShot = weakMapMemoize((inputs: ShotInputs): Shot => ({
  inputs,
  result: simulateShot(inputs),
}));

export function isFiniteResult(result: ShotResult): boolean {
  return Object.values(result).every(
    value => typeof value !== 'number' || Number.isFinite(value),
  );
}

export function isVeryLowLaunch(result: ShotResult): boolean {
  return result.launchDeg <= MIN_LAUNCH_DEG;
}
