import type {InputRange} from '@/constants/inputs';
import type {LengthUnit} from '@/constants/units';

type UnitName = InputRange['unit'] | LengthUnit['name'];

const UNIT_SUFFIXES: Record<UnitName, RegExp> = {
  degrees: /\s*([°º˚]|deg(rees?)?)$/i,
  mph: /\s*mph$/i,
  rpm: /\s*rpm$/i,
  yards: /\s*(y|yds?|yards?)$/i,
  feet: /\s*(ft|feet)$/i,
  meters: /\s*(m|meters?|metres?)$/i,
};

/** The minus sign and the dashes that keyboards substitute for a hyphen. */
const DASH = /[−–—]/;
const SPACE_AFTER_SIGN = /^([+-])\s+/;
const THOUSANDS_SEPARATOR = /^([+-]?\d{1,3})[\s.,'’](?=\d{3}(?!\d))/;
const SIDE_WORD = /^(left|right|l|r)|(left|right|l|r)$/i;
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses typed text with an optional unit suffix; returns null if it is not exactly one number.
 * A comma or point is the decimal mark, except in rpm before exactly three digits.
 */
export function parseNumber(text: string, unit: UnitName): number | null {
  const signedText = text
    .trim()
    .replace(UNIT_SUFFIXES[unit], '')
    // Converts the full-width digits and signs of East Asian keyboards to ASCII.
    .normalize('NFKC')
    .replace(DASH, '-')
    .replace(SPACE_AFTER_SIGN, '$1');
  const ungroupedText =
    unit === 'rpm' ? signedText.replace(THOUSANDS_SEPARATOR, '$1') : signedText;
  const decimalText = ungroupedText.replace(',', '.');

  return DECIMAL_NUMBER.test(decimalText) ? Number(decimalText) : null;
}

/**
 * Parses a value that is positive to the right, such as "26 yd R", "left 3" or "-3".
 * A number with neither a side nor a sign keeps the side of currentValue.
 */
export function parseLateralNumber(
  text: string,
  unit: UnitName,
  currentValue: number,
): number | null {
  const side = SIDE_WORD.exec(text.trim())?.[0].toLowerCase();
  const numberText = text.trim().replace(SIDE_WORD, '');
  const value = parseNumber(numberText, unit);
  if (value === null) {
    return null;
  }
  if (value < 0 || numberText.includes('+')) {
    // A sign together with a side is ambiguous.
    return side ? null : value;
  }
  const isLeft = side ? side.startsWith('l') : currentValue < 0;
  return isLeft ? -value : value;
}
