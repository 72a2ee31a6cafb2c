import {INPUT_RANGES} from '@/constants/inputs';
import type {AngleName, Shot, ShotInputs} from '@/types/shot';
import {findMinimum} from '@/utils/math';
import {
  classifyCurve,
  getFinishDirection,
  getShot,
  simulateCoarseFlight,
} from '../shot';

export interface Correction extends Shot {
  kind: 'path' | 'face' | 'both';
}

export const MAX_ON_TARGET_DEG = 2;

/** The label alone does not decide: a "Straight" drive can finish 3° off line, and a "Slice" on it. */
export function needsCorrection({inputs, result}: Shot): boolean {
  const curveCategory = classifyCurve(inputs);
  return (
    Math.abs(getFinishDirection(result)) > MAX_ON_TARGET_DEG ||
    curveCategory === 'slice' ||
    curveCategory === 'hook'
  );
}

/** Returns inputs with the grid value of the named angle that lands nearest to the target line. */
function minimizeOffline(inputs: ShotInputs, name: AngleName): ShotInputs {
  const {min, max, step} = INPUT_RANGES[name];
  const candidates = Array.from(
    {length: (max - min) / step + 1},
    (_, index) => ({...inputs, [name]: min + index * step}),
  );
  return findMinimum(candidates, candidate =>
    Math.abs(simulateCoarseFlight(candidate).lateralM),
  );
}

/** The distinct corrections that need no correction themselves; none if missInputs needs none. */
export function suggestCorrections(missInputs: ShotInputs): Correction[] {
  if (!needsCorrection(getShot(missInputs))) {
    return [];
  }
  const candidates: Correction[] = [
    {kind: 'path', ...getShot(minimizeOffline(missInputs, 'pathDeg'))},
    {kind: 'face', ...getShot(minimizeOffline(missInputs, 'faceDeg'))},
    {kind: 'both', ...getShot({...missInputs, faceDeg: 0, pathDeg: 0})},
  ];
  const findFirstEqual = ({inputs: {faceDeg, pathDeg}}: Correction) =>
    candidates.find(
      ({inputs}) => inputs.faceDeg === faceDeg && inputs.pathDeg === pathDeg,
    );

  return candidates.filter(
    candidate =>
      candidate === findFirstEqual(candidate) && !needsCorrection(candidate),
  );
}
