import {MathUtils} from 'three';
import type {GroundPoint} from '@/types/shot';
import {RANGE_END_M} from './turf';

export interface Tree extends GroundPoint {
  heightM: number;
  /** From 0 to 1. */
  brightness: number;
}

/** The stacked cones of a tree, as fractions of its height. */
export const TREE_TIERS = [
  {base: 0, top: 0.6, radius: 0.27},
  {base: 0.3, top: 0.82, radius: 0.2},
  {base: 0.58, top: 1, radius: 0.13},
];

const SIDE_TREE_COUNT = 150;
const BACK_TREE_COUNT = 130;
const TREE_LINE_START_M = 30;
const TREE_LINE_DEPTH_M = 34;

/** The lateral distance of the tree lines, which diverge so that a slice still lands between them. */
export function getTreeLineOffsetM(downrangeM: number): number {
  return 56 + 0.27 * downrangeM;
}

function createTrees(): Tree[] {
  MathUtils.seededRandom(1);
  const getRandom = (min: number, max: number) =>
    MathUtils.lerp(min, max, MathUtils.seededRandom());
  const createTree = (x: number, y: number) => ({
    x,
    y,
    heightM: getRandom(9, 17),
    brightness: getRandom(0.45, 1),
  });

  const sideTrees = [-1, 1].flatMap(side =>
    Array.from({length: SIDE_TREE_COUNT}, (_, index) => {
      const x = MathUtils.lerp(
        TREE_LINE_START_M,
        RANGE_END_M,
        index / SIDE_TREE_COUNT,
      );
      return createTree(
        x,
        side * (getTreeLineOffsetM(x) + getRandom(0, TREE_LINE_DEPTH_M)),
      );
    }),
  );
  const backTrees = Array.from({length: BACK_TREE_COUNT}, (_, index) =>
    createTree(
      RANGE_END_M + getRandom(0, TREE_LINE_DEPTH_M),
      (getTreeLineOffsetM(RANGE_END_M) + TREE_LINE_DEPTH_M) *
        ((2 * index) / BACK_TREE_COUNT - 1),
    ),
  );
  return [...sideTrees, ...backTrees];
}

export const TREES = createTrees();
