import {needsCorrection, suggestCorrections} from '@/features/diagnosis';
import {createInputs, createShot} from '../../support/shots';

const PULL_SLICE = {faceDeg: -1, pathDeg: -8};

it.each([
  ['a square drive', {}, false],
  ['a fade that returns to the target', {faceDeg: -2.5, pathDeg: -4}, false],
  ['a "Straight" drive that finishes 3° off line', {faceDeg: 1}, true],
  ['a slice that finishes on line', {faceDeg: -8, pathDeg: -14.5}, true],
])('evaluates needsCorrection for %s', (_name, overrides, expected) => {
  expect(needsCorrection(createShot(overrides))).toBe(expected);
});

it('changes only the path, only the face, or squares both', () => {
  expect(suggestCorrections(createInputs(PULL_SLICE))).toMatchObject([
    {kind: 'path', inputs: {faceDeg: -1}},
    {kind: 'face', inputs: {pathDeg: -8}},
    {kind: 'both', inputs: {faceDeg: 0, pathDeg: 0}},
  ]);
});

it.each([
  ['pathDeg', 0],
  ['faceDeg', 1],
])(
  'lands nearer to the target line than both adjacent values of %s',
  (name, correctionIndex) => {
    const {inputs, result} = suggestCorrections(createInputs(PULL_SLICE))[
      correctionIndex
    ];

    const adjacentOffsetsM = [-0.5, 0.5].map(step =>
      Math.abs(
        createShot({...inputs, [name]: inputs[name] + step}).result.lateralM,
      ),
    );

    expect(Math.abs(result.lateralM)).toBeLessThan(
      Math.min(...adjacentOffsetsM),
    );
  },
);

it.each([
  ['the path for a wedge', {clubId: 'sw', faceDeg: 8}, ['face']],
  ['a repeat of the path change', {pathDeg: -7}, ['path', 'face']],
  [
    'a face change that would still be a slice',
    {faceDeg: -2, pathDeg: -20},
    ['both', 'path'],
  ],
  ['every repeat of a square swing', {}, []],
])('omits %s', (_name, overrides, expectedKinds) => {
  expect(
    suggestCorrections(createInputs(overrides)).map(
      correction => correction.kind,
    ),
  ).toEqual(expectedKinds);
});

it.each([
  [PULL_SLICE, 'path'],
  [{faceDeg: -3, pathDeg: -3}, 'both'],
  [{faceDeg: 5, pathDeg: -2, clubId: '7i'}, 'face'],
])('lists the straight correction first for %j', (overrides, expectedKind) => {
  expect(suggestCorrections(createInputs(overrides))[0].kind).toBe(
    expectedKind,
  );
});
