import {INPUT_RANGES} from '@/constants/inputs';
import type {AngleName, Shot, ShotInputs} from '@/types/shot';
import {findMinimum, snapToRange} from '@/utils/math';
import {
  classifyCurve,
  classifyStart,
  getFinishDirection,
  getShot,
  MAX_MILD_CURVE_DEG,
  simulateCoarseFlight,
} from '../shot';
import type {ObservedShot} from './observedShot';

export interface Correction extends Shot {
  kind: 'path' | 'face' | 'both';
}

export const MAX_ON_TARGET_DEG = 2;

/** The label alone does not decide: a "Straight" drive can finish 3° off line, and a "Slice" on it. */
export function needsCorrection({
  inputs,
  result,
}: {
  inputs: ShotInputs;
  result: ObservedShot;
}): boolean {
  const curveCategory = classifyCurve(inputs);
  return (
    Math.abs(getFinishDirection(result)) > MAX_ON_TARGET_DEG ||
    curveCategory === 'slice' ||
    curveCategory === 'hook'
  );
}

/**
 * Returns inputs with the value of the named angle that lands nearest to the target line.
 * The search ends one step into a Slice or Hook, since suggestCorrections omits those.
 */
function minimizeOffline(
  inputs: ShotInputs,
  name: AngleName,
  fixedAngleDeg: number,
): ShotInputs {
  const range = INPUT_RANGES[name];
  const stepCount = MAX_MILD_CURVE_DEG / range.step + 1;
  const candidates = Array.from({length: 2 * stepCount + 1}, (_, index) => ({
    ...inputs,
    [name]: snapToRange(
      fixedAngleDeg + (index - stepCount) * range.step,
      range,
    ),
  }));
  return findMinimum(candidates, candidate =>
    Math.abs(simulateCoarseFlight(candidate).lateralM),
  );
}

function haveEqualAngles(first: ShotInputs, second: ShotInputs): boolean {
  return first.faceDeg === second.faceDeg && first.pathDeg === second.pathDeg;
}

function isStraight({inputs}: Correction): boolean {
  return (
    classifyStart(inputs) === 'straight' && classifyCurve(inputs) === 'none'
  );
}

/**
 * A straight flight comes first, since a curved one compensates one fault with another.
 * Omits a correction that needs one itself, or that repeats missInputs or another correction.
 */
export function suggestCorrections(missInputs: ShotInputs): Correction[] {
  const candidates: Correction[] = [
    {
      kind: 'path',
      ...getShot(minimizeOffline(missInputs, 'pathDeg', missInputs.faceDeg)),
    },
    {
      kind: 'face',
      ...getShot(minimizeOffline(missInputs, 'faceDeg', missInputs.pathDeg)),
    },
    {kind: 'both', ...getShot({...missInputs, faceDeg: 0, pathDeg: 0})},
  ];

  const corrections = candidates.filter((candidate, index) => {
    const earlierInputs = [
      missInputs,
      ...candidates.slice(0, index).map(({inputs}) => inputs),
    ];
    return (
      !needsCorrection(candidate) &&
      !earlierInputs.some(inputs => haveEqualAngles(inputs, candidate.inputs))
    );
  });
  const straightCorrection = corrections.find(isStraight);
  return straightCorrection
    ? [
        straightCorrection,
        ...corrections.filter(correction => correction !== straightCorrection),
      ]
    : corrections;
}
