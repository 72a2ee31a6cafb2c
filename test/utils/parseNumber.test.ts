import {parseNumber} from '@/utils/parseNumber';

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
