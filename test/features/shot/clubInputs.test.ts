import {CLUB_IDS, CLUB_PRESETS} from '@/constants/clubs';
import {createClubInputs, simulateShot} from '@/features/shot';
import {roundDistance} from '@/utils/format';

it.each(CLUB_IDS)('returns the unchanged %s preset at 111 mph', clubId => {
  const {loftDeg, attackDeg, ballSpeedMph, spinRpm} = CLUB_PRESETS[clubId];

  expect(createClubInputs(clubId, 'right', 111)).toMatchObject({
    loftDeg,
    attackDeg,
    ballSpeedMph,
    spinRpm,
  });
});

it('gives the Driver a clubSpeedMph equal to every setting from 60 to 130', () => {
  const settingsMph = Array.from({length: 71}, (_, index) => 60 + index);

  const clubSpeedsMph = settingsMph.map(
    speedMph =>
      simulateShot(createClubInputs('driver', 'right', speedMph)).clubSpeedMph,
  );

  expect(clubSpeedsMph).toEqual(settingsMph);
});

it.each([
  ['driver', 220],
  ['7i', 133],
])('carries the %s %d yd at 94 mph', (clubId, expectedCarryYd) => {
  const {carryM} = simulateShot(createClubInputs(clubId, 'right', 94));

  expect(roundDistance(carryM, 'imperial')).toBe(expectedCarryYd);
});

it.each([
  ['driver', 91, {loftDeg: 14.5, ballSpeedMph: 135, spinRpm: 2600}],
  ['3w', 91, {loftDeg: 17, ballSpeedMph: 127, spinRpm: 3000}],
  ['driver', 130, {loftDeg: 10.5, ballSpeedMph: 193, spinRpm: 2600}],
  ['lw', 60, {loftDeg: 60, ballSpeedMph: 40, spinRpm: 5500}],
])('scales the %s at %d mph to %j', (clubId, speedMph, expectedInputs) => {
  expect(createClubInputs(clubId, 'right', speedMph)).toMatchObject(
    expectedInputs,
  );
});
