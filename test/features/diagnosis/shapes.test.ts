import {CLUB_IDS} from '@/constants/clubs';
import {createShotShapes, diagnoseObservedShot} from '@/features/diagnosis';
import {simulateShot} from '@/features/shot';
import {createInputs} from '../../support/shots';

const EXPECTED_LABELS = [
  'Pull-Hook',
  'Pull',
  'Pull-Slice',
  'Hook',
  'Straight',
  'Slice',
  'Push-Hook',
  'Push',
  'Push-Slice',
];

it.each(CLUB_IDS)('creates the nine labels for the %s', clubId => {
  expect(
    createShotShapes(createInputs({clubId})).map(shape => shape.label),
  ).toEqual(EXPECTED_LABELS);
});

it.each([
  ['right', 'Starts left,\ncurves right'],
  ['left', 'Starts right,\ncurves left'],
])("describes a %s-hander's Pull-Slice", (handedness, expectedDescription) => {
  const shape = createShotShapes(createInputs({handedness})).find(
    ({label}) => label === 'Pull-Slice',
  );

  expect(shape.description).toBe(expectedDescription);
});

it.each(CLUB_IDS)(
  'diagnoses each unedited shape of the %s with its own label',
  clubId => {
    const baseInputs = createInputs({clubId});

    const labels = createShotShapes(baseInputs).map(
      ({inputs}) =>
        diagnoseObservedShot(simulateShot(inputs), baseInputs).miss.result
          .label,
    );

    expect(labels).toEqual(EXPECTED_LABELS);
  },
);
