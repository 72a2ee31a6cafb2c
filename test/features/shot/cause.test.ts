import {createShot} from '../../support/shots';

it.each([
  [{faceDeg: 2, pathDeg: 2}, 'Face square to path → no curve'],
  [{faceDeg: 1}, 'Face 1.0° open to path → drifts right'],
  [{faceDeg: 3}, 'Face 3.0° open to path → fades right'],
  [{pathDeg: -7}, 'Face 7.0° open to path → slices right'],
  [{pathDeg: 3}, 'Face 3.0° closed to path → draws left'],
  [{faceDeg: -8}, 'Face 8.0° closed to path → hooks left'],
  [{faceDeg: 3, handedness: 'left'}, 'Face 3.0° open to path → fades left'],
])('describes %j as "%s"', (overrides, expectedText) => {
  expect(createShot(overrides).result.faceToPathText).toBe(expectedText);
});

it('assigns the face and path tones in the second line', () => {
  expect(createShot({faceDeg: -1.5, pathDeg: -4}).result.toTargetParts).toEqual(
    [
      {text: 'Face 1.5° closed', tone: 'face'},
      {text: ' and '},
      {text: 'path 4.0° out-to-in', tone: 'path'},
      {text: ' to the target'},
    ],
  );
});

it('joins both lines in causeText', () => {
  expect(createShot({faceDeg: 3}).result.causeText).toBe(
    'Face 3.0° open to path → fades right\nFace 3.0° open and path square to the target',
  );
});
