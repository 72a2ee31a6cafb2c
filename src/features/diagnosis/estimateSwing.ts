import {CLUB_PRESETS} from '@/constants/clubs';
import {INPUT_RANGES} from '@/constants/inputs';
import {computeStartDirection, solveFaceAndPath} from '@/physics';
import type {AngleName, ShotInputs} from '@/types/shot';
import {clamp, findMinimum, snapToRange} from '@/utils/math';
import {
  getFinishDirection,
  getLateralSign,
  simulateCoarseFlight,
} from '../shot';
import type {ObservedShot} from './observedShot';

const MAX_FACE_TO_PATH_DEG = 20;
const FACE_TO_PATH_TOLERANCE_DEG = 0.1;
const BALL_SPEED_TOLERANCE_MPH = 0.4;

/** The value between low and high at which isTooLow changes from true to false, or the nearer bound. */
function bisectInterval(
  low: number,
  high: number,
  tolerance: number,
  isTooLow: (value: number) => boolean,
): number {
  const middle = (low + high) / 2;
  if (high - low <= tolerance) {
    return middle;
  }
  return isTooLow(middle)
    ? bisectInterval(middle, high, tolerance, isTooLow)
    : bisectInterval(low, middle, tolerance, isTooLow);
}

/** Returns inputs with the ballSpeedMph that carries carryM. */
export function matchCarry(inputs: ShotInputs, carryM: number): ShotInputs {
  const {min, max} = INPUT_RANGES.ballSpeedMph;
  const isTooSlow = (ballSpeedMph: number) =>
    simulateCoarseFlight({...inputs, ballSpeedMph}).carryM < carryM;
  return {
    ...inputs,
    ballSpeedMph: bisectInterval(min, max, BALL_SPEED_TOLERANCE_MPH, isTooSlow),
  };
}

/** The four swings on the input grid that surround the face and path of inputs. */
function getGridNeighbors(inputs: ShotInputs): ShotInputs[] {
  const ballSpeedMph = snapToRange(
    inputs.ballSpeedMph,
    INPUT_RANGES.ballSpeedMph,
  );
  function getAdjacentValues(name: AngleName): number[] {
    const range = INPUT_RANGES[name];
    return [-range.step / 2, range.step / 2].map(offset =>
      snapToRange(inputs[name] + offset, range),
    );
  }
  return getAdjacentValues('faceDeg').flatMap(faceDeg =>
    getAdjacentValues('pathDeg').map(pathDeg => ({
      ...inputs,
      faceDeg,
      pathDeg,
      ballSpeedMph,
    })),
  );
}

/**
 * Inverts the model: returns baseInputs with the faceDeg, pathDeg and ballSpeedMph whose flight is
 * closest to observedShot. The start direction ties face to path, which leaves two unknowns for a
 * nested bisection: face-to-path outside, ball speed inside.
 */
export function estimateSwing(
  observedShot: ObservedShot,
  baseInputs: ShotInputs,
): ShotInputs {
  const {faceWeight} = CLUB_PRESETS[baseInputs.clubId];
  // The search runs in the golfer's frame.
  const lateralSign = getLateralSign(baseInputs.handedness);
  const startDirDeg = lateralSign * observedShot.startDirDeg;
  const finishDirDeg = lateralSign * getFinishDirection(observedShot);

  function createSwing(faceToPathDeg: number): ShotInputs {
    return matchCarry(
      {
        ...baseInputs,
        ...solveFaceAndPath(startDirDeg, faceToPathDeg, faceWeight),
      },
      observedShot.carryM,
    );
  }
  function getFinishError(inputs: ShotInputs): number {
    return (
      lateralSign * getFinishDirection(simulateCoarseFlight(inputs)) -
      finishDirDeg
    );
  }
  function getFaceToPathBound(pathLimitDeg: number): number {
    return clamp(
      (startDirDeg - pathLimitDeg) / faceWeight,
      -MAX_FACE_TO_PATH_DEG,
      MAX_FACE_TO_PATH_DEG,
    );
  }

  const faceToPathDeg = bisectInterval(
    getFaceToPathBound(INPUT_RANGES.pathDeg.max),
    getFaceToPathBound(INPUT_RANGES.pathDeg.min),
    FACE_TO_PATH_TOLERANCE_DEG,
    candidateDeg => getFinishError(createSwing(candidateDeg)) < 0,
  );
  return findMinimum(getGridNeighbors(createSwing(faceToPathDeg)), inputs =>
    Math.hypot(
      getFinishError(inputs),
      computeStartDirection(inputs, faceWeight) - startDirDeg,
    ),
  );
}
