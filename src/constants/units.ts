import type {Units} from '@/types/settings';

export const METERS_PER_YARD = 0.9144;
const METERS_PER_FOOT = 0.3048;
export const MPS_PER_MPH = 0.44704;

export interface LengthUnit {
  name: 'yards' | 'feet' | 'meters';
  sizeM: number;
}

const METER: LengthUnit = {name: 'meters', sizeM: 1};

export const DISTANCE_UNITS: Record<Units, LengthUnit> = {
  imperial: {name: 'yards', sizeM: METERS_PER_YARD},
  metric: METER,
};

export const HEIGHT_UNITS: Record<Units, LengthUnit> = {
  imperial: {name: 'feet', sizeM: METERS_PER_FOOT},
  metric: METER,
};
