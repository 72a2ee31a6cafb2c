import {rangeColors} from '@/theme';
import {toRadians} from '@/utils/math';
import type {Polygon} from './polygon';
import {getSkyPoint} from './sky';

const SEGMENT_DEG = 1;
const BASE_ELEVATION_DEG = -12;

function createRidge(
  color: string,
  meanElevationDeg: number,
  phaseRad: number,
): Polygon[] {
  function getCrestPoint(bearingDeg: number) {
    const getWave = (frequency: number) =>
      Math.sin(frequency * (toRadians(bearingDeg) + phaseRad));
    const relief = 0.26 * getWave(11) + 0.16 * getWave(26) + 0.07 * getWave(61);
    return getSkyPoint(bearingDeg, meanElevationDeg * (1 + relief));
  }

  return Array.from({length: 360 / SEGMENT_DEG}, (_, index) => {
    const startDeg = index * SEGMENT_DEG;
    const endDeg = startDeg + SEGMENT_DEG;
    return {
      color,
      vertices: [
        getSkyPoint(startDeg, BASE_ELEVATION_DEG),
        getSkyPoint(endDeg, BASE_ELEVATION_DEG),
        getCrestPoint(endDeg),
        getCrestPoint(startDeg),
      ],
    };
  });
}

/** Two ridges around the horizon, the farther first. */
export const HILL_POLYGONS = [
  ...createRidge(rangeColors.farHills, 1.3, 0.9),
  ...createRidge(rangeColors.nearHills, 0.6, 2.2),
];
