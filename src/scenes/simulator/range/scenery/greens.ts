import {Vector3} from 'three';
import {colors, rangeColors} from '@/theme';
import {toWorldPoint} from '../camera';
import {createGroundEllipse, type Polygon} from './polygon';
import {createPyramid} from './pyramid';

const GREENS = [
  {x: 66, y: -40, radiusM: 9, flagColor: colors.tracer},
  {x: 74, y: 46, radiusM: 10, flagColor: colors.text},
  {x: 130, y: -64, radiusM: 12, flagColor: colors.text},
  {x: 290, y: 42, radiusM: 14, flagColor: colors.tracer},
];

export const GREEN_POLYGONS: Polygon[] = GREENS.flatMap(({x, y, radiusM}) => [
  createGroundEllipse(
    {x, y},
    {x: radiusM * 1.6, y: radiusM * 1.25},
    rangeColors.fringe,
  ),
  createGroundEllipse(
    {x, y},
    {x: radiusM * 1.25, y: radiusM},
    rangeColors.green,
  ),
  createGroundEllipse(
    {x: x - radiusM * 1.7, y: y + Math.sign(y) * radiusM * 0.5},
    {x: radiusM * 0.4, y: radiusM * 0.5},
    rangeColors.bunker,
  ),
]);

/** Oversized in proportion to their green, so that they are visible from the tee. */
export const FLAG_POLYGONS: Polygon[] = GREENS.flatMap(
  ({x, y, radiusM, flagColor}) => {
    const heightM = radiusM * 0.7;
    const top = toWorldPoint({x, y, z: heightM});
    const pennantOffsets = [
      new Vector3(0, 0, 0),
      new Vector3(0.4, -0.16, -0.2),
      new Vector3(0, -0.32, 0),
    ];
    return [
      ...createPyramid(
        {x, y, z: 0},
        heightM * 0.04,
        heightM * 1.1,
        () => colors.text,
      ),
      {
        color: flagColor,
        vertices: pennantOffsets.map(offset =>
          offset.multiplyScalar(heightM).add(top),
        ),
      },
    ];
  },
);
