import {computeDispersion} from '@/features/shot';
import {createShot} from '../../support/shots';

const outline = computeDispersion(createShot());

it('extends sideways to the landing point of a 1° face error', () => {
  const expectedLateralM = createShot({faceDeg: 1}).result.lateralM;

  expect(Math.max(...outline.map(point => point.y))).toBeCloseTo(
    expectedLateralM,
    1,
  );
});

it('extends downrange to the landing point of a 3 % speed error', () => {
  const expectedCarryM = createShot({ballSpeedMph: 165 * 1.03}).result.carryM;

  expect(Math.max(...outline.map(point => point.x))).toBeCloseTo(
    expectedCarryM,
    0,
  );
});
