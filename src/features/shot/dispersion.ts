import type {GroundPoint, InputName, Shot, ShotInputs} from '@/types/shot';
import {simulateCoarseFlight} from './simulateShot';

export const FACE_ERROR_DEG = 1;
export const SPEED_ERROR_PERCENT = 3;
const OUTLINE_POINT_COUNT = 36;

/** Half the displacement of the landing point between inputs[name] - error and inputs[name] + error. */
function computeSemiAxis(
  inputs: ShotInputs,
  name: InputName,
  error: number,
): GroundPoint {
  const low = simulateCoarseFlight({
    ...inputs,
    [name]: inputs[name] - error,
  }).landingPoint;
  const high = simulateCoarseFlight({
    ...inputs,
    [name]: inputs[name] + error,
  }).landingPoint;
  return {x: (high.x - low.x) / 2, y: (high.y - low.y) / 2};
}

/** The outline of the ellipse in which the swing lands with small errors of face angle and ball speed. */
export function computeDispersion({inputs, result}: Shot): GroundPoint[] {
  const center = result.landingPoint;
  const faceAxis = computeSemiAxis(inputs, 'faceDeg', FACE_ERROR_DEG);
  const speedAxis = computeSemiAxis(
    inputs,
    'ballSpeedMph',
    (inputs.ballSpeedMph * SPEED_ERROR_PERCENT) / 100,
  );

  return Array.from({length: OUTLINE_POINT_COUNT}, (_, index) => {
    const phaseRad = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const cosPhase = Math.cos(phaseRad);
    const sinPhase = Math.sin(phaseRad);
    return {
      // Near a dynamic loft of 0 the carry is far from linear in faceDeg, and the ellipse would extend behind the tee.
      x: Math.max(0, center.x + faceAxis.x * cosPhase + speedAxis.x * sinPhase),
      y: center.y + faceAxis.y * cosPhase + speedAxis.y * sinPhase,
    };
  });
}
