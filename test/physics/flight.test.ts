import {METERS_PER_YARD} from '@/constants/units';
import {COARSE_TIME_STEP_S, integrateFlight} from '@/physics';
import tourAverages from '../fixtures/trackman-tour-averages.json';

const DRIVE = {
  ballSpeedMph: 165,
  launchDeg: 9.2,
  startDirDeg: 2,
  spinRpm: 2600,
  spinAxisDeg: 15,
};

function computeMeanTourErrorYd(flightField, tourField) {
  const errorsYd = tourAverages.shots.map(shot => {
    const flight = integrateFlight({...shot, startDirDeg: 0, spinAxisDeg: 0});
    return Math.abs(flight[flightField] / METERS_PER_YARD - shot[tourField]);
  });
  return errorsYd.reduce((sum, errorYd) => sum + errorYd) / errorsYd.length;
}

it('matches tour carry with a mean error under 5 yd', () => {
  expect(computeMeanTourErrorYd('carryM', 'carryYd')).toBeLessThan(5);
});

it('matches tour apex with a mean error under 2 yd', () => {
  expect(computeMeanTourErrorYd('apexM', 'apexYd')).toBeLessThan(2);
});

it('returns points from the tee to the landing point', () => {
  const {points, landingPoint} = integrateFlight(DRIVE);

  expect([points.at(0), points.at(-1)]).toEqual([
    {x: 0, y: 0, z: 0},
    landingPoint,
  ]);
});

it.each([0.5, 9.2, 50])(
  'decimates a flight at launchDeg %d to about 100 points',
  launchDeg => {
    const {points} = integrateFlight({...DRIVE, launchDeg});

    expect(Math.abs(points.length - 100)).toBeLessThan(20);
  },
);

it('keeps at least 20 points for a flight of half a second', () => {
  const flight = integrateFlight({...DRIVE, ballSpeedMph: 40, launchDeg: 7});

  expect(flight.points.length).toBeGreaterThanOrEqual(20);
});

it('moves the carry of a drive by under 5 cm with the coarse time step', () => {
  const coarseFlight = integrateFlight(DRIVE, COARSE_TIME_STEP_S);

  expect(coarseFlight.carryM).toBeCloseTo(integrateFlight(DRIVE).carryM, 1);
});

it('returns finite values for a flight shorter than one time step', () => {
  const flight = integrateFlight(
    {...DRIVE, ballSpeedMph: 40, launchDeg: 0.5},
    COARSE_TIME_STEP_S,
  );

  expect(
    Number.isFinite(flight.carryM + flight.descentDeg + flight.flightTimeS),
  ).toBe(true);
});
