import {translate} from '@/i18n';
import type {ShotCause, ShotInputs} from '@/types/shot';
import type {TextPart} from '@/types/text';
import {joinTextParts, parseTextParts} from '@/utils/textParts';
import {describeAngle, describeSide} from './directions';
import {getLateralSign} from './handedness';
import {classifyCurve} from './label';

/** "Face 3.0° open to path → fades right" */
function describeFaceToPath(inputs: ShotInputs): string {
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
function describeToTarget({faceDeg, pathDeg}: ShotInputs): TextPart[] {
  return parseTextParts(
    translate('shot.cause.toTarget', {
      face: describeAngle('faceDeg', faceDeg),
      path: describeAngle('pathDeg', pathDeg),
    }),
  );
}

export function describeCause(inputs: ShotInputs): ShotCause {
  const faceToPathText = describeFaceToPath(inputs);
  const toTargetParts = describeToTarget(inputs);
  return {
    faceToPathText,
    toTargetParts,
    causeText: `${faceToPathText}\n${joinTextParts(toTargetParts)}`,
  };
}
