import type {Units} from '@/types/settings';
import type {Locale} from './types';

/** Countries whose golf courses are measured in yards. */
const YARD_COUNTRIES = ['US', 'CA', 'MX', 'GB', 'IE', 'JP'];

export function getDefaultUnits(locale: Locale): Units {
  return YARD_COUNTRIES.includes(locale.getCountry()) ||
    !locale.usesMetricSystem()
    ? 'imperial'
    : 'metric';
}
