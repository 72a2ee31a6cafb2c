import type {ViewStyle} from 'react-native';
import {sizes, spacing} from '@/theme';
import type {ScreenPoint, Size} from '@/types/geometry';
import {clamp} from '@/utils/math';
import {MARGIN} from './scales';

/** Width of the longest value chip, "Carry 269 yd". */
const CHIP_WIDTH = 88;
const CHIP_PITCH = sizes.chartChip + spacing.xs;
const CHIP_PAIR_WIDTH = 2 * CHIP_WIDTH + spacing.xs;
/** The smallest arcs that contain the carry and descent chips side by side, and stacked. */
const MIN_ARC_FOR_ROW: Size = {width: 250, height: 70};
const MIN_ARC_FOR_COLUMN: Size = {width: 160, height: 80};

/** Absolute positions for the chips, chosen so that none covers the flight or another chip. */
export function computeChipLayout(
  apex: ScreenPoint,
  landing: ScreenPoint,
  size: Size,
  noteCount: number,
): Record<'apex' | 'landing' | 'notes', ViewStyle> {
  const arc: Size = {
    width: landing.x - MARGIN.left,
    height: landing.y - apex.y,
  };
  const aboveGround = MARGIN.bottom + spacing.xs;
  const aboveApex = Math.max(
    size.height - apex.y + 6,
    aboveGround + spacing.xs,
  );

  const isArcAtLeast = ({width, height}: Size) =>
    arc.width >= width && arc.height >= height;
  const centerBox = (centerX: number, width: number, bottom: number) => ({
    left: clamp(centerX - width / 2, MARGIN.left, size.width - width),
    width,
    bottom,
  });
  const apexBox = centerBox(apex.x, CHIP_WIDTH, aboveApex);

  function getLandingBox(): ViewStyle {
    const rowInsideArc = centerBox(
      MARGIN.left + 0.55 * arc.width,
      CHIP_PAIR_WIDTH,
      aboveGround,
    );
    if (isArcAtLeast(MIN_ARC_FOR_ROW)) {
      return rowInsideArc;
    }
    if (isArcAtLeast(MIN_ARC_FOR_COLUMN)) {
      return centerBox(apex.x, CHIP_WIDTH, aboveGround);
    }
    const rightOfArc =
      Math.max(landing.x, apexBox.left + CHIP_WIDTH) + spacing.sm;
    if (rightOfArc + CHIP_WIDTH <= size.width) {
      return {
        left: rightOfArc,
        width: CHIP_WIDTH,
        bottom: aboveGround + spacing.xs,
      };
    }
    const isRowAboveApexFree =
      aboveApex + (2 + noteCount) * CHIP_PITCH + spacing.xs <= size.height;
    return isRowAboveApexFree
      ? centerBox(apex.x, CHIP_PAIR_WIDTH, aboveApex + CHIP_PITCH)
      : rowInsideArc;
  }

  const isLeftCornerWider =
    apexBox.left - MARGIN.left > size.width - apexBox.left - CHIP_WIDTH;
  return {
    apex: apexBox,
    landing: getLandingBox(),
    notes: isLeftCornerWider
      ? {alignItems: 'flex-start', left: MARGIN.left}
      : {alignItems: 'flex-end', right: spacing.md},
  };
}
