import {CLUB_PRESETS} from '@/constants/clubs';
import {translate} from '@/i18n';
import {computeStartDirection} from '@/physics';
import type {ShotInputs} from '@/types/shot';
import {roundAngle} from '@/utils/format';

type StartCategory = 'pull' | 'straight' | 'push';
type CurveCategory = 'hook' | 'draw' | 'none' | 'fade' | 'slice';

const MIN_OFFLINE_START_DEG = 1.5;
const MAX_NO_CURVE_DEG = 1;
export const MAX_MILD_CURVE_DEG = 6;

export function classifyStart(inputs: ShotInputs): StartCategory {
  const {faceWeight} = CLUB_PRESETS[inputs.clubId];
  const startDirDeg = roundAngle(computeStartDirection(inputs, faceWeight));
  if (Math.abs(startDirDeg) < MIN_OFFLINE_START_DEG) {
    return 'straight';
  }
  return startDirDeg > 0 ? 'push' : 'pull';
}

export function classifyCurve({faceDeg, pathDeg}: ShotInputs): CurveCategory {
  const faceToPathDeg = faceDeg - pathDeg;
  if (Math.abs(faceToPathDeg) <= MAX_NO_CURVE_DEG) {
    return 'none';
  }
  if (Math.abs(faceToPathDeg) <= MAX_MILD_CURVE_DEG) {
    return faceToPathDeg > 0 ? 'fade' : 'draw';
  }
  return faceToPathDeg > 0 ? 'slice' : 'hook';
}

/** "Pull-Fade". The words are in the golfer's frame, so handedness does not change them. */
export function getShotLabel(inputs: ShotInputs): string {
  const startCategory = classifyStart(inputs);
  const curveCategory = classifyCurve(inputs);
  const start = translate(`shot.start.${startCategory}`);
  if (curveCategory === 'none') {
    return start;
  }
  const curve = translate(`shot.curve.${curveCategory}`);
  return startCategory === 'straight'
    ? curve
    : translate('shot.combinedLabel', {start, curve});
}

/** "Driver Pull-Fade" */
export function describeClubAndLabel(inputs: ShotInputs): string {
  return translate('shot.clubAndLabel', {
    club: translate(`clubs.${inputs.clubId}`),
    label: getShotLabel(inputs),
  });
}
