import {
  diagnoseObservedShot,
  diagnoseSimulatedShot,
  explainCause,
} from '@/features/diagnosis';
import {getFinishDirection} from '@/features/shot';
import {joinTextParts} from '@/utils/textParts';
import {createInputs, createShot} from '../../support/shots';

function diagnoseSimulatedFlight(overrides) {
  return diagnoseObservedShot(
    createShot(overrides).result,
    createInputs({...overrides, faceDeg: 0, pathDeg: 0}),
  );
}

it.each([
  [
    {faceDeg: -1, pathDeg: -8},
    'You swing about 8° out-to-in with the face 7° open to that path.',
  ],
  [
    {faceDeg: 4.5, pathDeg: 4.5, handedness: 'left'},
    'You swing about 4.5° in-to-out with the face square to that path.',
  ],
  [
    {faceDeg: -3},
    'You swing along the target line with the face 3° closed to that path.',
  ],
  [
    {pathDeg: -13},
    'You swing out-to-in with the face 10° or more open to that path.',
  ],
  [
    {pathDeg: -13, clubId: '7i'},
    'You swing about 13° out-to-in with the face 13° open to that path.',
  ],
])('explains the flight of %j', (overrides, expectedText) => {
  expect(joinTextParts(explainCause(diagnoseSimulatedFlight(overrides)))).toBe(
    expectedText,
  );
});

it("states exact angles for the Simulator's own shot", () => {
  const diagnosis = diagnoseSimulatedShot(createShot({pathDeg: -13}));

  expect(joinTextParts(explainCause(diagnosis))).toBe(
    'You swing 13° out-to-in with the face 13° open to that path.',
  );
});

it.each([
  [{startDirDeg: -2, lateralM: 24, carryM: 189}, true],
  [{startDirDeg: 0, lateralM: 90, carryM: 200}, false],
  [{startDirDeg: 0, lateralM: 0, carryM: 340}, false],
])('for the drive %j, matchesDescription is %s', (observedShot, expected) => {
  expect(
    diagnoseObservedShot(observedShot, createInputs()).matchesDescription,
  ).toBe(expected);
});

it('returns the saturated curve for a drive that curves more than any swing', () => {
  const {miss} = diagnoseObservedShot(
    {startDirDeg: 0, lateralM: 90, carryM: 200},
    createInputs(),
  );

  expect(getFinishDirection(miss.result)).toBeGreaterThan(13);
});

it('gives no correction a carry gain when the estimate is ill-conditioned', () => {
  const {corrections} = diagnoseObservedShot(
    {startDirDeg: -3, lateralM: 38, carryM: 183},
    createInputs(),
  );

  const maxCarryM = Math.max(...corrections.map(({result}) => result.carryM));

  expect(Math.abs(maxCarryM - 183)).toBeLessThan(3);
});

it.each([
  [{startDirDeg: 3, lateralM: 10, carryM: 246}, true],
  [{startDirDeg: 2, lateralM: 6.4, carryM: 246}, false],
])(
  'decides from the described finish whether %j needs a fix',
  (observedShot, expected) => {
    expect(
      diagnoseObservedShot(observedShot, createInputs()).corrections.length > 0,
    ).toBe(expected);
  },
);
