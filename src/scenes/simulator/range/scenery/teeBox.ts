import {colors, rangeColors} from '@/theme';
import {
  createGroundEllipse,
  createGroundRectangle,
  type Polygon,
} from './polygon';

export const TEE_BOX_POLYGONS: Polygon[] = [
  createGroundRectangle(
    {x: -3.6, y: -4.6},
    {x: 4.6, y: 4.6},
    rangeColors.fringe,
  ),
  createGroundRectangle({x: -3, y: -4}, {x: 4, y: 4}, rangeColors.teeBox),
  ...[-2.6, 2.6].map(y =>
    createGroundEllipse({x: 0.8, y}, {x: 0.5, y: 0.25}, colors.text),
  ),
];
