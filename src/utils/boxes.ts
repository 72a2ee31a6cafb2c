import type {Box, ScreenPoint, Size} from '@/types/geometry';

/** The number of points that are inside box or within margin of its edges. */
export function countCoveredPoints(
  {left, top, width, height}: Box,
  points: ScreenPoint[],
  margin: number,
): number {
  return points.filter(
    ({x, y}) =>
      x > left - margin &&
      x < left + width + margin &&
      y > top - margin &&
      y < top + height + margin,
  ).length;
}

/** True if the boxes are less than gap apart on both axes. */
export function areBoxesOverlapping(
  first: Box,
  second: Box,
  gap: number,
): boolean {
  return (
    first.left < second.left + second.width + gap &&
    second.left < first.left + first.width + gap &&
    first.top < second.top + second.height + gap &&
    second.top < first.top + first.height + gap
  );
}

export function isBoxInside(
  {left, top, width, height}: Box,
  parentSize: Size,
): boolean {
  return (
    left >= 0 &&
    top >= 0 &&
    left + width <= parentSize.width &&
    top + height <= parentSize.height
  );
}
