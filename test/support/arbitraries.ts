import fc from 'fast-check';
import {CLUB_IDS} from '@/constants/clubs';
import {INPUT_RANGES} from '@/constants/inputs';

export const SEED = 20270108;

export function createRangeArbitrary({min, max, step}) {
  return fc
    .integer({min: min / step, max: max / step})
    .map(stepCount => stepCount * step);
}

export const inputsArbitrary = fc.record({
  ...Object.fromEntries(
    Object.entries(INPUT_RANGES).map(([name, range]) => [
      name,
      createRangeArbitrary(range),
    ]),
  ),
  clubId: fc.constantFrom(...CLUB_IDS),
  handedness: fc.constantFrom('right', 'left'),
});

/** Runs a seeded property; the arguments are those of fc.property. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), {seed: SEED, numRuns: 400});
}
