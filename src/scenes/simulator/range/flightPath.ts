import {MathUtils, type Vector3} from 'three';
import type {FlightPoint} from '@/types/shot';
import {type RangeCamera, toWorldPoint} from './camera';

/** Odd, so that a dashed line begins and ends with a dash. */
const SEGMENT_COUNT = 55;

/** The angle that the line of sight from cameraPosition sweeps between the first point and each point. */
function getCumulativeAnglesRad(
  points: Vector3[],
  cameraPosition: Vector3,
): number[] {
  const directions = points.map(point =>
    point.clone().sub(cameraPosition).normalize(),
  );
  let totalAngleRad = 0;
  return directions.map((direction, index) => {
    totalAngleRad += direction.distanceTo(directions[Math.max(0, index - 1)]!);
    return totalAngleRad;
  });
}

/** The start of a polyline, up to the given fraction of its indices. The result has at least two points. */
function truncateLine(points: Vector3[], fraction: number): Vector3[] {
  const endIndex = fraction * (points.length - 1);
  const index = Math.min(Math.floor(endIndex), points.length - 2);
  const endPoint = points[index]!.clone().lerp(
    points[index + 1]!,
    endIndex - index,
  );
  return [...points.slice(0, index + 1), endPoint];
}

/**
 * The flight up to progress (0 to 1, in time) as a fixed number of points at equal angles from the
 * camera, so that the line is equally smooth, and dashes equally long, near the tee and far away.
 */
export function resampleFlight(
  flightPoints: FlightPoint[],
  camera: RangeCamera,
  progress = 1,
): Vector3[] {
  const points = truncateLine(flightPoints.map(toWorldPoint), progress);
  const anglesRad = getCumulativeAnglesRad(
    points,
    camera.perspectiveCamera.position,
  );
  const segmentAngleRad = anglesRad.at(-1)! / SEGMENT_COUNT;
  const samples: Vector3[] = [];

  let index = 0;
  while (samples.length < SEGMENT_COUNT) {
    const angleRad = samples.length * segmentAngleRad;
    while (anglesRad[index + 1]! < angleRad) {
      index += 1;
    }
    const fraction = MathUtils.inverseLerp(
      anglesRad[index]!,
      anglesRad[index + 1]!,
      angleRad,
    );
    samples.push(points[index]!.clone().lerp(points[index + 1]!, fraction));
  }
  return [...samples, points.at(-1)!];
}
