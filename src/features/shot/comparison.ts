import {DISTANCE_UNITS} from '@/constants/units';
import {translate} from '@/i18n';
import type {Units} from '@/types/settings';
import type {Flight} from '@/types/shot';
import type {TextPart} from '@/types/text';
import {formatDistance, prependSign, roundDistance} from '@/utils/format';
import {separateTextParts} from '@/utils/textParts';

/** Subtracts after rounding, so that the difference agrees with the two displayed numbers. */
function subtractDisplayedDistances(
  distanceM: number,
  baselineM: number,
  units: Units,
): number {
  return (
    (roundDistance(distanceM, units) - roundDistance(baselineM, units)) *
    DISTANCE_UNITS[units].sizeM
  );
}

/** "+11 yd carry", or null when the displayed carry is equal. */
export function describeCarryChange(
  flight: Flight,
  baseline: Flight,
  units: Units,
): TextPart | null {
  const changeM = subtractDisplayedDistances(
    flight.carryM,
    baseline.carryM,
    units,
  );
  if (changeM === 0) {
    return null;
  }
  const distance = prependSign(formatDistance(changeM, units), changeM);
  const text = translate('shot.comparison.carry', {distance});
  return changeM > 0 ? {text, tone: 'improvement'} : {text};
}

function describeOfflineChange(
  flight: Flight,
  baseline: Flight,
  units: Units,
): TextPart | null {
  const changeM = subtractDisplayedDistances(
    Math.abs(flight.lateralM),
    Math.abs(baseline.lateralM),
    units,
  );
  if (changeM === 0) {
    return null;
  }
  const distance = formatDistance(changeM, units);
  return changeM < 0
    ? {
        text: translate('shot.comparison.lessOffline', {distance}),
        tone: 'improvement',
      }
    : {text: translate('shot.comparison.moreOffline', {distance})};
}

/** "+11 yd carry · 18 yd less offline"; an unchanged quantity is omitted. */
export function describeDifference(
  flight: Flight,
  baseline: Flight,
  units: Units,
): TextPart[] {
  return separateTextParts([
    describeCarryChange(flight, baseline, units),
    describeOfflineChange(flight, baseline, units),
  ]);
}
