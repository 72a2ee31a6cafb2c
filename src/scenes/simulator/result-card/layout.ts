import {breakpoints, type TextVariant} from '@/theme';

interface ResultCardLayout {
  labelVariant: TextVariant;
  faceToPathVariant: TextVariant;
  faceToPathLineCount: number;
  toTargetVariant: TextVariant;
  toTargetLineCount: number;
  statVariant: TextVariant;
  isStacked: boolean;
}

// Each threshold is the card width that the longest possible text needs.
const MIN_WIDTH_FOR_LARGE_TO_TARGET = 366;
const MIN_WIDTH_FOR_REGULAR_TEXT = 325;

/** Depends only on textWidth, so no row changes height while a value changes. */
export function getResultCardLayout(textWidth: number): ResultCardLayout {
  const isCompact = textWidth < MIN_WIDTH_FOR_REGULAR_TEXT;
  const isStacked = textWidth < breakpoints.rowTextWidth;

  return {
    labelVariant: isCompact ? 'title' : 'display',
    faceToPathVariant: isCompact ? 'label' : 'bodyBold',
    faceToPathLineCount: isStacked ? 2 : 1,
    toTargetVariant:
      textWidth < MIN_WIDTH_FOR_LARGE_TO_TARGET ? 'caption' : 'label',
    toTargetLineCount: isCompact ? 2 : 1,
    statVariant: isCompact ? 'control' : 'subheading',
    isStacked,
  };
}

/** Minimum column widths, so that the columns keep their position while values change. */
export const STAT_WIDTHS = {
  carry: 68,
  offline: 66,
  apex: 38,
  descent: 46,
  start: 46,
  spinAxis: 52,
  sideSpin: 72,
};

export type StatName = keyof typeof STAT_WIDTHS;
