import {spacing} from '@/theme';
import type {Box, ScreenPoint, Size} from '@/types/geometry';
import {areBoxesOverlapping, countCoveredPoints} from '@/utils/boxes';
import {clamp, findMinimum} from '@/utils/math';
import {MARGIN} from './scales';

export const CHIP_GAP = spacing.xs;
/** Half the width of the tracer. */
const FLIGHT_CLEARANCE = 1.5;
const GRID_STEP = 12;

// Each cost outweighs any number of the ones above it.
const GHOST_POINT_COST = 1;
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
  const maxLeft = chartSize.width - CHIP_GAP - boxSize.width;
  return {
    ...boxSize,
    left: Math.round(clamp(anchor.x - boxSize.width / 2, MARGIN.left, maxLeft)),
    top: Math.round(Math.max(anchor.y - boxSize.height, CHIP_GAP)),
  };
}

/** Every position of boxSize on a grid over the plot, from the ground up. */
function createGridBoxes({width, height}: Size, chartSize: Size): Box[] {
  const maxTop = chartSize.height - MARGIN.bottom - CHIP_GAP - height;
  const maxLeft = chartSize.width - CHIP_GAP - width;
  const boxes: Box[] = [];
  for (let top = maxTop; top >= CHIP_GAP; top -= GRID_STEP) {
    for (let left = maxLeft; left >= MARGIN.left; left -= GRID_STEP) {
      boxes.push({left, top, width, height});
    }
  }
  return boxes;
}

/** Weighs what box would cover; 0 if it covers nothing. */
export function computeCoverCost(
  box: Box,
  occupiedBoxes: Box[],
  {shotPoints, ghostPoints}: SideDrawing,
): number {
  return (
    CHIP_OVERLAP_COST *
      occupiedBoxes.filter(other => areBoxesOverlapping(box, other, 0)).length +
    SHOT_POINT_COST * countCoveredPoints(box, shotPoints, FLIGHT_CLEARANCE) +
    GHOST_POINT_COST * countCoveredPoints(box, ghostPoints, FLIGHT_CLEARANCE)
  );
}

/** The first of preferredBoxes that covers the least. If each covers the shot or one of occupiedBoxes, the whole plot is searched. */
export function findFreeBox(
  preferredBoxes: Box[],
  occupiedBoxes: Box[],
  drawing: SideDrawing,
): Box {
  const computeCost = (box: Box) =>
    computeCoverCost(box, occupiedBoxes, drawing);
  const bestBox = findMinimum(preferredBoxes, computeCost);
  return computeCost(bestBox) < SHOT_POINT_COST
    ? bestBox
    : findMinimum(
        [bestBox, ...createGridBoxes(bestBox, drawing.size)],
        computeCost,
      );
}
