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

/** Absolute positions for the chips, clear of each other and, where the chart has the space, of the flight. */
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
  const groundOffset = MARGIN.bottom + spacing.xs;
  const apexOffset = Math.max(
    size.height - apex.y + 6,
    groundOffset + spacing.xs,
  );

  const isArcAtLeast = ({width, height}: Size) =>
    arc.width >= width && arc.height >= height;
  const getCenteredBox = (centerX: number, width: number, bottom: number) => ({
    left: clamp(centerX - width / 2, MARGIN.left, size.width - width),
    width,
    bottom,
  });
  const apexBox = getCenteredBox(apex.x, CHIP_WIDTH, apexOffset);

  function getLandingBox(): ViewStyle {
    const rowInsideArc = getCenteredBox(
      MARGIN.left + 0.55 * arc.width,
      CHIP_PAIR_WIDTH,
      groundOffset,
    );
    if (isArcAtLeast(MIN_ARC_FOR_ROW)) {
      return rowInsideArc;
    }
    if (isArcAtLeast(MIN_ARC_FOR_COLUMN)) {
      return getCenteredBox(apex.x, CHIP_WIDTH, groundOffset);
    }
    const sideBoxLeft =
      Math.max(landing.x, apexBox.left + CHIP_WIDTH) + spacing.sm;
    if (sideBoxLeft + CHIP_WIDTH <= size.width) {
      return {
        left: sideBoxLeft,
        width: CHIP_WIDTH,
        bottom: groundOffset + spacing.xs,
      };
    }
    const isRowAboveApexFree =
      apexOffset + (2 + noteCount) * CHIP_PITCH + spacing.xs <= size.height;
    return isRowAboveApexFree
      ? getCenteredBox(apex.x, CHIP_PAIR_WIDTH, apexOffset + CHIP_PITCH)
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
