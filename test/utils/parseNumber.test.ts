import {parseLateralNumber, parseNumber} from '@/utils/parseNumber';

it.each([
  ['-4,5', 'degrees', -4.5],
  ['−4.5', 'degrees', -4.5],
  ['– 4.5', 'degrees', -4.5],
  [' -4.5° ', 'degrees', -4.5],
  ['－４．５', 'degrees', -4.5],
  ['4 deg', 'degrees', 4],
  ['+3', 'degrees', 3],
  ['3.', 'degrees', 3],
  ['.5', 'degrees', 0.5],
  ['2,600', 'degrees', 2.6],
  ['165 MPH', 'mph', 165],
  ['2,600', 'rpm', 2600],
  ['2.600', 'rpm', 2600],
  ['2 600', 'rpm', 2600],
  ['10,200 rpm', 'rpm', 10200],
  ['2600.5', 'rpm', 2600.5],
  ['2,600.5', 'rpm', 2600.5],
  ['2.600,5', 'rpm', 2600.5],
])('parses "%s" in %s as %d', (text, unit, expectedValue) => {
  expect(parseNumber(text, unit)).toBe(expectedValue);
});

it.each([
  '',
  'abc',
  '-',
  '.',
  '1.2.3',
  '2.2 L',
  '1 2',
  '1e3',
  '0x10',
  'Infinity',
  '5 mph',
])('returns null for "%s" in degrees', text => {
  expect(parseNumber(text, 'degrees')).toBeNull();
});

it.each([
  ['26 yd R', -5, 26],
  ['26r', -5, 26],
  ['Left 12', 5, -12],
  ['12 yards left ', 5, -12],
  ['-12', 5, -12],
  ['+12', -5, 12],
  ['12', -5, -12],
  ['12', 0, 12],
  ['-12 R', 5, null],
  ['L', 5, null],
])(
  'parses the lateral value "%s" with currentValue %d as %s',
  (text, currentValue, expectedValue) => {
    expect(parseLateralNumber(text, 'yards', currentValue)).toBe(expectedValue);
  },
);
