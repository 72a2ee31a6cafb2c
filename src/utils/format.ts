import {INPUT_RANGES} from '@/constants/inputs';
import {DISTANCE_UNITS, HEIGHT_UNITS, type LengthUnit} from '@/constants/units';
import {translate} from '@/i18n';
import type {Units} from '@/types/settings';
import type {InputName} from '@/types/shot';
import {roundToStep} from './math';

// Intl.NumberFormat is not used: Hermes on iOS ignores its signDisplay option.

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Rounds to the displayed precision. Labels use it too, so that they agree with the numbers. */
export function roundAngle(angleDeg: number): number {
  return roundToStep(angleDeg, 0.1);
}

/** Converts distanceM to the displayed whole number of yards or meters. */
export function roundDistance(distanceM: number, units: Units): number {
  return roundToStep(distanceM / DISTANCE_UNITS[units].sizeM, 1);
}

/** "12,000" */
export function formatMagnitude(value: number): string {
  return String(Math.abs(roundToStep(value, 1))).replace(
    THOUSANDS_BOUNDARY,
    ',',
  );
}

function formatLength(lengthM: number, unit: LengthUnit): string {
  return `${formatMagnitude(lengthM / unit.sizeM)} ${translate(`units.${unit.name}`)}`;
}

export function prependSign(text: string, signedValue: number): string {
  if (signedValue === 0) {
    return text;
  }
  return `${signedValue > 0 ? '+' : MINUS_SIGN}${text}`;
}

export function appendSide(text: string, signedValue: number): string {
  if (signedValue === 0) {
    return text;
  }
  return `${text} ${translate(signedValue > 0 ? 'units.right' : 'units.left')}`;
}

/** "218 yd" */
export function formatDistance(distanceM: number, units: Units): string {
  return formatLength(distanceM, DISTANCE_UNITS[units]);
}

/** "68 ft" */
export function formatHeight(heightM: number, units: Units): string {
  return formatLength(heightM, HEIGHT_UNITS[units]);
}

/** "8 yd R" */
export function formatOffset(lateralM: number, units: Units): string {
  return appendSide(
    formatDistance(lateralM, units),
    roundDistance(lateralM, units),
  );
}

/** "4.5°" */
export function formatAngle(angleDeg: number): string {
  return `${Math.abs(roundAngle(angleDeg)).toFixed(1)}°`;
}

/** "32°" */
export function formatWholeAngle(angleDeg: number): string {
  return `${formatMagnitude(angleDeg)}°`;
}

/** "−4.5°" */
export function formatSignedAngle(angleDeg: number): string {
  return prependSign(formatAngle(angleDeg), roundAngle(angleDeg));
}

/** "1.9° L" */
export function formatDirection(angleDeg: number): string {
  return appendSide(formatAngle(angleDeg), roundAngle(angleDeg));
}

/** "165 mph" */
export function formatSpeed(speedMph: number): string {
  return `${formatMagnitude(speedMph)} ${translate('units.mph')}`;
}

/** "2,600 rpm" */
function formatSpin(spinRpm: number): string {
  return `${formatMagnitude(spinRpm)} ${translate('units.rpm')}`;
}

/** "457 rpm R" */
export function formatSideSpin(sideSpinRpm: number): string {
  return appendSide(formatSpin(sideSpinRpm), roundToStep(sideSpinRpm, 1));
}

export function formatInput(name: InputName, value: number): string {
  const {unit, min} = INPUT_RANGES[name];
  switch (unit) {
    case 'mph':
      return formatSpeed(value);
    case 'rpm':
      return formatSpin(value);
    case 'degrees':
      return min < 0 ? formatSignedAngle(value) : formatAngle(value);
  }
}
