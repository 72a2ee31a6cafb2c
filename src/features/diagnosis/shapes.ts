import {CLUB_PRESETS} from '@/constants/clubs';
import {INPUT_RANGES} from '@/constants/inputs';
import {translate} from '@/i18n';
import {solveFaceAndPath} from '@/physics';
import type {ShotInputs} from '@/types/shot';
import {snapToRange} from '@/utils/math';
import {describeSide, getLateralSign, getShotLabel} from '../shot';

export interface ShotShape {
  inputs: ShotInputs;
  label: string;
  /** "Starts left, curves right" */
  description: string;
}

const START_DIRECTION_DEG = 3;
const FACE_TO_PATH_DEG = 7;
const SIGNS = [-1, 0, 1];

/** Both signs are in the range's frame. */
function describeShape(startSign: number, curveSign: number): string {
  return translate('diagnosis.shape.description', {
    start:
      startSign === 0 ? translate('diagnosis.onLine') : describeSide(startSign),
    curve:
      curveSign === 0
        ? translate('diagnosis.shape.noCurve')
        : translate('diagnosis.shape.curve', {side: describeSide(curveSign)}),
  });
}

/** Three rows (pulls, on line, pushes) of three shapes (curving left, not at all, right). */
export function createShotShapes(baseInputs: ShotInputs): ShotShape[] {
  const lateralSign = getLateralSign(baseInputs.handedness);
  const {faceWeight} = CLUB_PRESETS[baseInputs.clubId];

  return SIGNS.flatMap(pushSign =>
    SIGNS.map(curveSign => {
      const faceToPathDeg = curveSign * lateralSign * FACE_TO_PATH_DEG;
      const angles = solveFaceAndPath(
        pushSign * START_DIRECTION_DEG,
        faceToPathDeg,
        faceWeight,
      );
      const faceDeg = snapToRange(angles.faceDeg, INPUT_RANGES.faceDeg);
      const inputs = {...baseInputs, faceDeg, pathDeg: faceDeg - faceToPathDeg};
      return {
        inputs,
        label: getShotLabel(inputs),
        description: describeShape(pushSign * lateralSign, curveSign),
      };
    }),
  );
}
