import {translate} from '@/i18n';
import type {ShotInputs} from '@/types/shot';
import type {TextPart} from '@/types/text';
import {joinTextParts, parseTextParts} from '@/utils/textParts';
import {describeAngle, describeSide} from './directions';
import {getLateralSign} from './handedness';
import {classifyCurve} from './label';

interface Cause {
  /** "Face 3.0° open to path → fades right" */
  faceToPath: string;
  /** "Face 3.0° open and path square to the target" */
  toTarget: TextPart[];
}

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

export function describeCause(inputs: ShotInputs): Cause {
  return {
    faceToPath: describeFaceToPath(inputs),
    toTarget: parseTextParts(
      translate('shot.cause.toTarget', {
        face: describeAngle('faceDeg', inputs.faceDeg),
        path: describeAngle('pathDeg', inputs.pathDeg),
      }),
    ),
  };
}

export function getCauseText(inputs: ShotInputs): string {
  const {faceToPath, toTarget} = describeCause(inputs);
  return `${faceToPath}\n${joinTextParts(toTarget)}`;
}
