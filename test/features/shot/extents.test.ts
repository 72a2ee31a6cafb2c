import {METERS_PER_YARD} from '@/constants/units';
import {computeExtents} from '@/features/shot';
import {createShot} from '../../support/shots';

it('applies the factors 1.1, 1.2 and 1.25 to a slice', () => {
  const shot = createShot({faceDeg: 8});
  const {carryM, lateralM, apexM} = shot.result;

  expect(computeExtents(shot, null)).toEqual({
    downrangeM: carryM * 1.1,
    lateralM: lateralM * 1.2,
    heightM: apexM * 1.25,
  });
});

it('applies the minimums to the shortest shot', () => {
  const shot = createShot({loftDeg: 2, attackDeg: -10, ballSpeedMph: 40});

  expect(computeExtents(shot, null)).toEqual({
    downrangeM: 50 * METERS_PER_YARD,
    lateralM: 20 * METERS_PER_YARD,
    heightM: 1,
  });
});

it('covers a flight whose maximum lateral offset precedes the landing', () => {
  const shot = createShot({faceDeg: 14, pathDeg: 20});

  expect(computeExtents(shot, null).lateralM).toBeGreaterThan(
    1.2 * 22.5 * METERS_PER_YARD,
  );
});

it('includes the ghost', () => {
  const ghost = createShot();

  expect(computeExtents(createShot({clubId: 'lw'}), ghost).downrangeM).toBe(
    ghost.result.carryM * 1.1,
  );
});

it('widens to the dispersion outline without a margin', () => {
  expect(computeExtents(createShot(), null, [{x: 200, y: -30}]).lateralM).toBe(
    30,
  );
});
