import {spacing} from '@/theme';
import type {Box, ScreenPoint, Size} from '@/types/geometry';
import {areBoxesOverlapping, countCoveredPoints} from '@/utils/boxes';
import {clamp, findMinimum} from '@/utils/math';
import {MARGIN} from './scales';

export const CHIP_GAP = spacing.xs;
/** Hysteresis: a chip needs this distance from the flights to take a position, and none to keep it. */
const ENTRY_CLEARANCE = 5;

// The cost of a candidate box is the sum of these, each times its count.
const GHOST_POINT_COST = 1;
const PRECEDING_CANDIDATE_COST = 8;
const SHOT_POINT_COST = 1000;
const CHIP_OVERLAP_COST = 1_000_000;

/** The chart in screen coordinates. */
export interface SideDrawing {
  size: Size;
  shotPoints: ScreenPoint[];
  ghostPoints: ScreenPoint[];
  apexPoint: ScreenPoint;
  landingPoint: ScreenPoint;
}

/** A box whose bottom edge is centered at anchor, moved inside the plot. Rounding lets a chip that has barely moved skip a re-render. */
export function createBox(
  boxSize: Size,
  anchor: ScreenPoint,
  chartSize: Size,
): Box {
  const maxLeft = chartSize.width - spacing.sm - boxSize.width;
  return {
    ...boxSize,
    left: Math.round(clamp(anchor.x - boxSize.width / 2, MARGIN.left, maxLeft)),
    top: Math.round(Math.max(anchor.y - boxSize.height, CHIP_GAP)),
  };
}

export interface Placement {
  box: Box;
  candidateIndex: number;
}

/** The candidate that best avoids occupiedBoxes, then the shot, then the ghost. candidates is in order of preference. */
export function choosePlacement(
  candidates: Box[],
  currentIndex: number,
  occupiedBoxes: Box[],
  {shotPoints, ghostPoints}: SideDrawing,
): Placement {
  return findMinimum(
    candidates.map((box, candidateIndex) => ({box, candidateIndex})),
    ({box, candidateIndex}) => {
      const clearance = candidateIndex === currentIndex ? 0 : ENTRY_CLEARANCE;
      return (
        CHIP_OVERLAP_COST *
          occupiedBoxes.filter(other => areBoxesOverlapping(box, other, 0))
            .length +
        SHOT_POINT_COST * countCoveredPoints(box, shotPoints, clearance) +
        GHOST_POINT_COST * countCoveredPoints(box, ghostPoints, clearance) +
        PRECEDING_CANDIDATE_COST * candidateIndex
      );
    },
  );
}
