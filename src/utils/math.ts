import type {NumericRange} from '@/types/numericRange';

/** Absorbs floating-point error, so that 1.45 counts as a tie for step 0.1. */
const TIE_TOLERANCE = 1e-9;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Rounds to the nearest multiple of step, ties away from zero. Never returns -0. */
export function roundToStep(value: number, step: number): number {
  const stepCount = Math.round(Math.abs(value) / step + TIE_TOLERANCE);
  return stepCount === 0 ? 0 : Math.sign(value) * stepCount * step;
}

export function snapToRange(value: number, range: NumericRange): number {
  return clamp(roundToStep(value, range.step), range.min, range.max);
}

/** The first item with the lowest score. items must not be empty. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.min(...scores))]!;
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}
