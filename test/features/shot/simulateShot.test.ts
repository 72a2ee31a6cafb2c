import fc from 'fast-check';
import {isFiniteResult, isVeryLowLaunch, simulateShot} from '@/features/shot';
import {roundDistance} from '@/utils/format';
import referenceShots from '../../fixtures/reference-shots.json';
import {assertProperty, inputsArbitrary} from '../../support/arbitraries';
import {createShot} from '../../support/shots';

it.each(referenceShots)(
  'matches the reference for $inputs.clubId at faceDeg $inputs.faceDeg, pathDeg $inputs.pathDeg',
  ({inputs, expected: {label, ...expectedNumbers}}) => {
    const result = simulateShot(inputs);

    expect(result.label).toBe(label);
    for (const [field, expectedValue] of Object.entries(expectedNumbers)) {
      const tolerance = field === 'sideSpinRpm' ? 1 : 0.05;
      expect(Math.abs(result[field] - expectedValue)).toBeLessThan(tolerance);
    }
  },
);

it.each(
  Object.entries({
    driver: 269,
    '3w': 251,
    '5w': 230,
    '4i': 205,
    '5i': 188,
    '6i': 171,
    '7i': 155,
    '8i': 142,
    '9i': 130,
    pw: 118,
    gw: 101,
    sw: 84,
    lw: 68,
  }),
)('carries the %s preset %d yd', (clubId, expectedCarryYd) => {
  expect(roundDistance(createShot({clubId}).result.carryM, 'imperial')).toBe(
    expectedCarryYd,
  );
});

it.each([
  [-10, true],
  [-8, true],
  [-7.5, false],
])(
  'at loftDeg 2 and attackDeg %d, isVeryLowLaunch is %s',
  (attackDeg, expected) => {
    expect(isVeryLowLaunch(createShot({loftDeg: 2, attackDeg}).result)).toBe(
      expected,
    );
  },
);

describe('over the full input ranges', () => {
  it('returns finite values', () => {
    assertProperty(inputsArbitrary, inputs => {
      const result = simulateShot(inputs);

      expect(isFiniteResult(result)).toBe(true);
      expect(
        result.points.every(({x, y, z}) => Number.isFinite(x + y + z)),
      ).toBe(true);
    });
  });

  it('curves to the side that the label implies', () => {
    assertProperty(inputsArbitrary, inputs => {
      const {label, curveM} = simulateShot(inputs);
      fc.pre(/Fade|Slice|Draw|Hook/.test(label));

      const isRightCurveExpected =
        /Fade|Slice/.test(label) === (inputs.handedness === 'right');
      expect(Math.sign(curveM)).toBe(isRightCurveExpected ? 1 : -1);
    });
  });

  it('mirrors the right-handed result for a left-hander', () => {
    assertProperty(inputsArbitrary, inputs => {
      const right = simulateShot({...inputs, handedness: 'right'});

      expect(simulateShot({...inputs, handedness: 'left'})).toMatchObject({
        label: right.label,
        carryM: right.carryM,
        apexM: right.apexM,
        lateralM: 0 - right.lateralM,
        startDirDeg: 0 - right.startDirDeg,
        spinAxisDeg: 0 - right.spinAxisDeg,
        sideSpinRpm: 0 - right.sideSpinRpm,
        points: right.points.map(point => ({...point, y: 0 - point.y})),
      });
    });
  });
});
