import type {NumericRange} from '@/types/numericRange';
import type {InputName} from '@/types/shot';

export interface InputRange extends NumericRange {
  unit: 'degrees' | 'mph' | 'rpm';
}

/** The one source of limits for the sliders, steppers, diagram and storage schema. */
export const INPUT_RANGES: Record<InputName, InputRange> = {
  faceDeg: {min: -20, max: 20, step: 0.5, unit: 'degrees'},
  pathDeg: {min: -20, max: 20, step: 0.5, unit: 'degrees'},
  loftDeg: {min: 2, max: 64, step: 0.5, unit: 'degrees'},
  attackDeg: {min: -10, max: 10, step: 0.5, unit: 'degrees'},
  ballSpeedMph: {min: 40, max: 200, step: 1, unit: 'mph'},
  spinRpm: {min: 500, max: 12000, step: 50, unit: 'rpm'},
};

export const INPUT_NAMES = Object.keys(INPUT_RANGES) as InputName[];
