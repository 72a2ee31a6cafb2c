import {getShotLabel} from '@/features/shot/label';
import {assertProperty, inputsArbitrary} from '../../support/arbitraries';
import {createInputs} from '../../support/shots';

it.each([
  [0, 0, 'Straight'],
  [1, 0, 'Straight'],
  [1.5, 1.5, 'Push'],
  [-1.5, -1.5, 'Pull'],
  [1.5, 0, 'Fade'],
  [0, -6, 'Fade'],
  [0, -6.5, 'Slice'],
  [0, 6, 'Draw'],
  [0, 6.5, 'Hook'],
  [3, 0, 'Push-Fade'],
  [-1, -4, 'Pull-Fade'],
  [1, 4, 'Push-Draw'],
  [-5, 3, 'Pull-Hook'],
])('labels faceDeg %d, pathDeg %d as %s', (faceDeg, pathDeg, expectedLabel) => {
  expect(getShotLabel(createInputs({faceDeg, pathDeg}))).toBe(expectedLabel);
});

it('mirrors the label when faceDeg and pathDeg are negated', () => {
  const mirroredWords = {
    Straight: 'Straight',
    Push: 'Pull',
    Pull: 'Push',
    Fade: 'Draw',
    Draw: 'Fade',
    Slice: 'Hook',
    Hook: 'Slice',
  };

  assertProperty(inputsArbitrary, inputs => {
    const expectedLabel = getShotLabel(inputs).replace(
      /\w+/g,
      word => mirroredWords[word],
    );

    expect(
      getShotLabel({
        ...inputs,
        faceDeg: -inputs.faceDeg,
        pathDeg: -inputs.pathDeg,
      }),
    ).toBe(expectedLabel);
  });
});
