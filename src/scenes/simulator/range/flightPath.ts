import {scaleLinear} from 'd3-scale';
import type {Vector3} from 'three';
import type {FlightPoint} from '@/types/shot';
import {type RangeCamera, toWorldPoint} from './camera';

/** Odd, so that a dashed line begins and ends with a dash. */
const SEGMENT_COUNT = 55;

function interpolatePoint(points: Vector3[], fractionalIndex: number): Vector3 {
  const index = Math.min(Math.floor(fractionalIndex), points.length - 2);
  return points[index]!.clone().lerp(
    points[index + 1]!,
    fractionalIndex - index,
  );
}

/**
 * The flight up to progress (0 to 1, in time) as a fixed number of points at equal angles from the
 * camera, so that the line is equally smooth, and dashes equally long, near the tee and far away.
 */
export function resampleFlight(
  flightPoints: FlightPoint[],
  camera: RangeCamera,
  progress = 1,
) {
  const worldPoints = flightPoints.map(toWorldPoint);
  const directions = worldPoints.map(point =>
    point.clone().sub(camera.perspectiveCamera.position).normalize(),
  );
  let totalAngleRad = 0;
  const cumulativeAnglesRad = directions.map((direction, index) => {
    totalAngleRad += direction.distanceTo(directions[index - 1] ?? direction);
    return totalAngleRad;
  });

  const angleToIndex = scaleLinear(cumulativeAnglesRad, worldPoints.keys());
  const endIndex = progress * (worldPoints.length - 1);
  const segmentAngleRad = angleToIndex.invert(endIndex) / SEGMENT_COUNT;

  return {
    points: Array.from({length: SEGMENT_COUNT + 1}, (_, index) =>
      interpolatePoint(worldPoints, angleToIndex(index * segmentAngleRad)),
    ),
    endPoint: interpolatePoint(worldPoints, endIndex),
  };
}
