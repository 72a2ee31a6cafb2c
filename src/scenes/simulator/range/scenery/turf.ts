import {FAIRWAY_WIDTH_M} from '@/constants/fairway';
import {rangeColors} from '@/theme';
import {
  createGroundEllipse,
  createGroundRectangle,
  type Polygon,
} from './polygon';

const RANGE_START_M = -120;
export const RANGE_END_M = 400;

const FAIRWAY_START_M = 12;
const FAIRWAY_STRIPE_M = 12;
const FAIRWAY_STRIPE_COUNT = 30;
const OUTFIELD_STRIPE_M = 8;
const OUTFIELD_STRIPE_COUNT = 44;

const ROUGH = createGroundEllipse(
  {x: 0, y: 0},
  {x: 3000, y: 3000},
  rangeColors.rough,
);

/** Mown along the target line. */
const OUTFIELD_STRIPES = Array.from(
  {length: OUTFIELD_STRIPE_COUNT},
  (_, index) => {
    const y = (index - OUTFIELD_STRIPE_COUNT / 2) * OUTFIELD_STRIPE_M;
    const color =
      index % 2 === 0 ? rangeColors.outfield : rangeColors.outfieldStripe;
    return createGroundRectangle(
      {x: RANGE_START_M, y},
      {x: RANGE_END_M, y: y + OUTFIELD_STRIPE_M},
      color,
    );
  },
);

/** Mown across the target line. */
const FAIRWAY_STRIPES = Array.from(
  {length: FAIRWAY_STRIPE_COUNT},
  (_, index) => {
    const x = FAIRWAY_START_M + index * FAIRWAY_STRIPE_M;
    const color =
      index % 2 === 0 ? rangeColors.fairway : rangeColors.fairwayStripe;
    return createGroundRectangle(
      {x, y: -FAIRWAY_WIDTH_M / 2},
      {x: x + FAIRWAY_STRIPE_M, y: FAIRWAY_WIDTH_M / 2},
      color,
    );
  },
);

export const TURF_POLYGONS: Polygon[] = [
  ROUGH,
  ...OUTFIELD_STRIPES,
  ...FAIRWAY_STRIPES,
];
