import {GREEN_POLYGONS} from './greens';
import {TEE_BOX_POLYGONS} from './teeBox';
import {TURF_POLYGONS} from './turf';

export {type Cloud, CLOUDS, getCloudGradient} from './clouds';
export {getFogRange} from './fog';
export {createLineGradient, type GradientStop} from './gradient';
export {FLAG_POLYGONS} from './greens';
export {HILL_POLYGONS} from './hills';
export type {Polygon} from './polygon';
export {createPyramid} from './pyramid';
export {getSkyPoint, SKY_GRADIENT} from './sky';
export {getTreeLineOffsetM, type Tree, TREE_TIERS, TREES} from './trees';

/** Coplanar, in drawing order. */
export const GROUND_POLYGONS = [
  ...TURF_POLYGONS,
  ...GREEN_POLYGONS,
  ...TEE_BOX_POLYGONS,
];
