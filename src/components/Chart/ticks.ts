import type {ScaleLinear} from 'd3-scale';
import type {LengthUnit} from '@/constants/units';

/** The intervals in which golfers count; d3's ticks never use 25. */
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100];
const MAX_TICK_STEP = 200;

interface Tick {
  /** In the displayed unit. */
  value: number;
  valueM: number;
}

/** The positive round values up to maxM that scale maps at least minSpacing points apart. */
export function getTicks(
  scale: ScaleLinear<number, number>,
  maxM: number,
  unit: LengthUnit,
  minSpacing: number,
): Tick[] {
  const pointsPerUnit = Math.abs(scale(unit.sizeM) - scale(0));
  const step =
    TICK_STEPS.find(candidate => candidate * pointsPerUnit >= minSpacing) ??
    MAX_TICK_STEP;

  return Array.from(
    {length: Math.floor(maxM / unit.sizeM / step)},
    (_, index) => {
      const value = (index + 1) * step;
      return {value, valueM: value * unit.sizeM};
    },
  );
}
