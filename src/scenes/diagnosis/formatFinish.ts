import {translate} from '@/i18n';
import type {Units} from '@/types/settings';
import {formatOffset, roundDistance} from '@/utils/format';

/** "26 yd R", or "on line" when it rounds to 0. */
export function formatFinish(lateralM: number, units: Units): string {
  return roundDistance(lateralM, units) === 0
    ? translate('diagnosis.onLine')
    : formatOffset(lateralM, units);
}
