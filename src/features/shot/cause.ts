import {translate} from '@/i18n';
import type {ShotInputs} from '@/types/shot';
import type {TextPart} from '@/types/text';
import {joinTextParts, parseTextParts} from '@/utils/textParts';
import {describeAngle, describeSide} from './directions';
import {getLateralSign} from './handedness';
import {classifyCurve} from './label';

/** "Face 3.0° open to path → fades right" */
export function describeFaceToPath(inputs: ShotInputs): string {
  const faceToPathDeg = inputs.faceDeg - inputs.pathDeg;
  if (faceToPathDeg === 0) {
    return translate('shot.cause.squareToPath');
  }
  return translate('shot.cause.faceToPath', {
    face: describeAngle('faceDeg', faceToPathDeg),
    verb: translate(`shot.cause.verb.${classifyCurve(inputs)}`),
    side: describeSide(faceToPathDeg * getLateralSign(inputs.handedness)),
  });
}

/** "Face 3.0° open and path square to the target" */
export function describeToTarget({faceDeg, pathDeg}: ShotInputs): TextPart[] {
  return parseTextParts(
    translate('shot.cause.toTarget', {
      face: describeAngle('faceDeg', faceDeg),
      path: describeAngle('pathDeg', pathDeg),
    }),
  );
}

export function getCauseText(inputs: ShotInputs): string {
  return `${describeFaceToPath(inputs)}\n${joinTextParts(describeToTarget(inputs))}`;
}
