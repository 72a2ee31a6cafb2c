import {
  formatDirection,
  formatHeight,
  formatInput,
  formatOffset,
  formatSideSpin,
} from '@/utils/format';

it.each([
  ['faceDeg', 3, '+3.0°'],
  ['pathDeg', -4.5, '−4.5°'],
  ['attackDeg', -0, '0.0°'],
  ['loftDeg', 10.5, '10.5°'],
  ['ballSpeedMph', 165, '165 mph'],
  ['spinRpm', 10200, '10,200 rpm'],
])('formats %s %d as "%s"', (name, value, expectedText) => {
  expect(formatInput(name, value)).toBe(expectedText);
});

it.each([
  [7.3, 'imperial', '8 yd R'],
  [-7.3, 'metric', '7 m L'],
  [-0.2, 'imperial', '0 yd'],
])(
  'formats lateralM %d in %s units as "%s"',
  (lateralM, units, expectedText) => {
    expect(formatOffset(lateralM, units)).toBe(expectedText);
  },
);

it.each([
  [-1.45, '1.5° L'],
  [1.45, '1.5° R'],
  [-0.04, '0.0°'],
])('formats the direction %d as "%s"', (angleDeg, expectedText) => {
  expect(formatDirection(angleDeg)).toBe(expectedText);
});

it.each([
  ['imperial', '88 ft'],
  ['metric', '27 m'],
])('formats a height in %s units as "%s"', (units, expectedText) => {
  expect(formatHeight(26.7, units)).toBe(expectedText);
});

it('formats side spin with a side and no sign', () => {
  expect(formatSideSpin(-2251.7)).toBe('2,252 rpm L');
});
