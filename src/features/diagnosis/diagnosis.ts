import {CLUB_PRESETS} from '@/constants/clubs';
import {INPUT_RANGES} from '@/constants/inputs';
import type {Shot, ShotInputs} from '@/types/shot';
import {snapToRange} from '@/utils/math';
import {getFinishDirection, getShot} from '../shot';
import {
  type Correction,
  needsCorrection,
  suggestCorrections,
} from './corrections';
import {estimateSwing, matchCarry} from './estimateSwing';
import type {ObservedShot} from './observedShot';

export interface Diagnosis {
  miss: Shot;
  /** Empty if the shot needs no fix. */
  corrections: Correction[];
  /** 'lowerBound' is an estimate whose face-to-path is only known to exceed MAX_RESOLVABLE_FACE_TO_PATH_DEG. */
  precision: 'exact' | 'estimate' | 'lowerBound';
  /** False if no swing produces the described shot; miss is then the closest one. */
  matchesDescription: boolean;
}

/** Beyond this, a wood's curve saturates and the estimate is ill-conditioned. */
export const MAX_RESOLVABLE_FACE_TO_PATH_DEG = 10;
/** A shorter shot curves by less than the described finish resolves. */
const MIN_RESOLVABLE_CARRY_M = 45;

// Each tolerance exceeds the error that the input grid causes.
const DIRECTION_TOLERANCE_DEG = 1.2;
const CARRY_TOLERANCE_M = 4;

function isMatch(first: ObservedShot, second: ObservedShot): boolean {
  return (
    Math.abs(getFinishDirection(first) - getFinishDirection(second)) <=
      DIRECTION_TOLERANCE_DEG &&
    Math.abs(first.carryM - second.carryM) <= CARRY_TOLERANCE_M
  );
}

function isIllConditioned({inputs, result}: Shot): boolean {
  const isCurveInsensitive =
    CLUB_PRESETS[inputs.clubId].category === 'wood' ||
    result.carryM < MIN_RESOLVABLE_CARRY_M;
  return (
    isCurveInsensitive &&
    Math.abs(inputs.faceDeg - inputs.pathDeg) > MAX_RESOLVABLE_FACE_TO_PATH_DEG
  );
}

/** Returns the miss's inputs at the ball speed with which a square swing carries no farther than the miss. */
function removeCarryGain({inputs, result}: Shot): ShotInputs {
  const {ballSpeedMph} = matchCarry(
    {...inputs, faceDeg: 0, pathDeg: 0},
    result.carryM,
  );
  return {
    ...inputs,
    ballSpeedMph: snapToRange(ballSpeedMph, INPUT_RANGES.ballSpeedMph),
  };
}

export function diagnoseSimulatedShot(miss: Shot): Diagnosis {
  return {
    miss,
    corrections: needsCorrection(miss) ? suggestCorrections(miss.inputs) : [],
    precision: 'exact',
    matchesDescription: true,
  };
}

export function diagnoseObservedShot(
  observedShot: ObservedShot,
  baseInputs: ShotInputs,
): Diagnosis {
  const miss = getShot(estimateSwing(observedShot, baseInputs));
  const precision = isIllConditioned(miss) ? 'lowerBound' : 'estimate';
  const inputsToCorrect =
    precision === 'lowerBound' ? removeCarryGain(miss) : miss.inputs;
  // The described finish decides; the input grid can move the estimate's finish across the limit.
  const isMiss = needsCorrection({inputs: miss.inputs, result: observedShot});

  return {
    miss,
    corrections: isMiss ? suggestCorrections(inputsToCorrect) : [],
    precision,
    matchesDescription: isMatch(miss.result, observedShot),
  };
}
