import {translate} from '@/i18n';
import type {Units} from '@/types/settings';
import type {AngleName, ShotInputs} from '@/types/shot';
import type {TextPart} from '@/types/text';
import {
  formatAngle,
  formatDistance,
  formatSignedAngle,
  roundDistance,
} from '@/utils/format';
import {parseTextParts} from '@/utils/textParts';

type SignedInputName = AngleName | 'attackDeg';

/** The golfer's word for the sign of angleDeg: "open", "out-to-in", "level". */
export function describeDirection(
  name: SignedInputName,
  angleDeg: number,
): string {
  if (angleDeg === 0) {
    return translate(`shot.direction.${name}.zero`);
  }
  return translate(
    `shot.direction.${name}.${angleDeg > 0 ? 'positive' : 'negative'}`,
  );
}

/** "3.0° open", or "square" for 0. */
export function describeAngle(name: SignedInputName, angleDeg: number): string {
  const direction = describeDirection(name, angleDeg);
  return angleDeg === 0 ? direction : `${formatAngle(angleDeg)} ${direction}`;
}

/** "Face −1.5°  Path −4.0°" */
export function describeAngles({faceDeg, pathDeg}: ShotInputs): TextPart[] {
  return parseTextParts(
    translate('shot.angles', {
      face: formatSignedAngle(faceDeg),
      path: formatSignedAngle(pathDeg),
    }),
  );
}

/** "right" or "left" for a nonzero lateralValue in the range's frame. */
export function describeSide(lateralValue: number): string {
  return translate(lateralValue > 0 ? 'shot.side.right' : 'shot.side.left');
}

/** "8 yd right of the target line" */
export function describeFinish(lateralM: number, units: Units): string {
  if (roundDistance(lateralM, units) === 0) {
    return translate('charts.description.onLine');
  }
  return translate('charts.description.offLine', {
    distance: formatDistance(lateralM, units),
    side: describeSide(lateralM),
  });
}
