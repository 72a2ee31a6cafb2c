import {CLUB_PRESETS} from '@/constants/clubs';
import type {Shot, ShotInputs} from '@/types/shot';
import {getFinishDirection, getShot} from '../shot';
import {type Correction, suggestCorrections} from './corrections';
import {estimateSwing} from './estimateSwing';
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

export function diagnoseSimulatedShot(miss: Shot): Diagnosis {
  return {
    miss,
    corrections: suggestCorrections(miss.inputs),
    precision: 'exact',
    matchesDescription: true,
  };
}

export function diagnoseObservedShot(
  observedShot: ObservedShot,
  baseInputs: ShotInputs,
): Diagnosis {
  const miss = getShot(estimateSwing(observedShot, baseInputs));
  const {faceDeg, pathDeg, clubId} = miss.inputs;
  const isIllConditioned =
    CLUB_PRESETS[clubId].category === 'wood' &&
    Math.abs(faceDeg - pathDeg) > MAX_RESOLVABLE_FACE_TO_PATH_DEG;

  return {
    ...diagnoseSimulatedShot(miss),
    precision: isIllConditioned ? 'lowerBound' : 'estimate',
    matchesDescription: isMatch(miss.result, observedShot),
  };
}
