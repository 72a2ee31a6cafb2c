import fc from 'fast-check';
import {CLUB_IDS} from '@/constants/clubs';
import {INPUT_NAMES, INPUT_RANGES} from '@/constants/inputs';
import {DRIVER_SPEED_RANGE} from '@/constants/settings';
import {estimateSwing} from '@/features/diagnosis';
import {createClubInputs, simulateShot} from '@/features/shot';
import {snapToRange} from '@/utils/math';
import {
  assertProperty,
  createRangeArbitrary,
  SEED,
} from '../../support/arbitraries';

function createBaseInputsArbitrary(clubIds) {
  return fc
    .tuple(
      fc.constantFrom(...clubIds),
      fc.constantFrom('right', 'left'),
      createRangeArbitrary(DRIVER_SPEED_RANGE),
    )
    .map(parameters => createClubInputs(...parameters));
}

it('recovers face and path within 0.5° and ball speed within 2 mph for 99 % of shots from Driver to PW', () => {
  const swingArbitrary = fc.record({
    baseInputs: createBaseInputsArbitrary(
      CLUB_IDS.slice(0, CLUB_IDS.indexOf('pw') + 1),
    ),
    pathDeg: createRangeArbitrary({min: -11, max: 11, step: 0.5}),
    faceToPathDeg: createRangeArbitrary({min: -9, max: 9, step: 0.5}),
    speedPercent: fc.integer({min: 75, max: 103}),
  });

  const failures = fc
    .sample(swingArbitrary, {seed: SEED, numRuns: 1000})
    .filter(({baseInputs, pathDeg, faceToPathDeg, speedPercent}) => {
      const faceDeg = pathDeg + faceToPathDeg;
      const ballSpeedMph = Math.round(
        (baseInputs.ballSpeedMph * speedPercent) / 100,
      );
      const estimate = estimateSwing(
        simulateShot({...baseInputs, faceDeg, pathDeg, ballSpeedMph}),
        baseInputs,
      );
      return !(
        Math.abs(estimate.faceDeg - faceDeg) <= 0.5 &&
        Math.abs(estimate.pathDeg - pathDeg) <= 0.5 &&
        Math.abs(estimate.ballSpeedMph - ballSpeedMph) <= 2
      );
    });

  expect(failures.length).toBeLessThanOrEqual(10);
});

it('returns inputs on the grid for any description', () => {
  const observedShotArbitrary = fc.record({
    startDirDeg: fc.integer({min: -20, max: 20}),
    lateralM: fc.integer({min: -200, max: 200}),
    carryM: fc.integer({min: 0, max: 400}),
  });

  assertProperty(
    observedShotArbitrary,
    createBaseInputsArbitrary(CLUB_IDS),
    (observedShot, baseInputs) => {
      const estimate = estimateSwing(observedShot, baseInputs);

      expect(
        INPUT_NAMES.filter(
          name =>
            estimate[name] !== snapToRange(estimate[name], INPUT_RANGES[name]),
        ),
      ).toEqual([]);
    },
  );
});
