import {PerspectiveCamera, Vector3} from 'three';
import type {CameraOrbit, ScreenPoint, Size} from '@/types/geometry';
import type {FlightPoint} from '@/types/shot';
import {toRadians} from '@/utils/math';

export interface RangeCamera {
  perspectiveCamera: PerspectiveCamera;
  size: Size;
}

const FIELD_OF_VIEW_DEG = 30;
/** Android guarantees only 16 depth bits, so the near plane is not closer. */
export const NEAR_M = 2;
const FAR_M = 6000;
const MIN_HEIGHT_M = 7;
/** The framed points stay within these fractions of the half-width and half-height. */
const FRAME_FILL = {side: 0.84, top: 0.55, bottom: 0.82};

/** Converts from the range's frame to three's, where y is up and -z is downrange. */
export function toWorldPoint({x, y, z}: FlightPoint): Vector3 {
  return new Vector3(y, z, -x);
}

/**
 * Fits one image axis. The frustum's two bounding planes have the given slopes and each touches
 * a point; their intersection is the closest camera position, as an offset along the axis and a z.
 */
function fitAxis(
  viewPoints: Vector3[],
  axis: 'x' | 'y',
  negativeSlope: number,
  positiveSlope: number,
) {
  let negativeIntercept = Infinity;
  let positiveIntercept = -Infinity;
  for (const point of viewPoints) {
    negativeIntercept = Math.min(
      negativeIntercept,
      point[axis] - negativeSlope * point.z,
    );
    positiveIntercept = Math.max(
      positiveIntercept,
      point[axis] + positiveSlope * point.z,
    );
  }
  const z =
    (positiveIntercept - negativeIntercept) / (negativeSlope + positiveSlope);
  return {offset: negativeIntercept + negativeSlope * z, z};
}

/** Looks in the direction of orbit from the closest position that frames every point at zoom 1. */
export function createRangeCamera(
  framedPoints: FlightPoint[],
  orbit: CameraOrbit,
  size: Size,
): RangeCamera {
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEG,
    size.width / size.height,
    NEAR_M,
    FAR_M,
  );
  camera.rotation.set(
    -toRadians(orbit.pitchDeg),
    toRadians(orbit.yawDeg),
    0,
    'YXZ',
  );

  const inverseRotation = camera.quaternion.clone().invert();
  const viewPoints = framedPoints.map(point =>
    toWorldPoint(point).applyQuaternion(inverseRotation),
  );
  const slope = Math.tan(toRadians(FIELD_OF_VIEW_DEG / 2));
  const sideSlope = slope * camera.aspect * FRAME_FILL.side;
  const bottomSlope = slope * FRAME_FILL.bottom;
  const horizontal = fitAxis(viewPoints, 'x', sideSlope, sideSlope);
  const vertical = fitAxis(
    viewPoints,
    'y',
    bottomSlope,
    slope * FRAME_FILL.top,
  );

  camera.position
    .set(horizontal.offset, vertical.offset, vertical.z)
    .applyQuaternion(camera.quaternion);

  // Moving back along the lower plane adds width and height while the lowest point stays at the bottom.
  const backwardVector = new Vector3(0, bottomSlope, 1).applyQuaternion(
    camera.quaternion,
  );
  const distanceForWidthM = horizontal.z - vertical.z;
  const distanceForHeightM =
    (MIN_HEIGHT_M - camera.position.y) / backwardVector.y;
  camera.position.addScaledVector(
    backwardVector,
    Math.max(0, distanceForWidthM, distanceForHeightM),
  );

  camera.zoom = orbit.zoom;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
  return {perspectiveCamera: camera, size};
}

/** Distance in meters along the viewing direction; negative behind the camera. */
export function getDepth(
  {perspectiveCamera}: RangeCamera,
  worldPoint: Vector3,
): number {
  return -worldPoint.clone().applyMatrix4(perspectiveCamera.matrixWorldInverse)
    .z;
}

/** The length in meters that one screen point covers at a depth of 1 m. */
export function getMetersPerPoint({
  perspectiveCamera,
  size,
}: RangeCamera): number {
  return (
    (2 * Math.tan(toRadians(FIELD_OF_VIEW_DEG / 2))) /
    (perspectiveCamera.zoom * size.height)
  );
}

/** worldPoint must be in front of the camera. */
export function projectPoint(
  {perspectiveCamera, size}: RangeCamera,
  worldPoint: Vector3,
): ScreenPoint {
  const {x, y} = worldPoint.clone().project(perspectiveCamera);
  return {x: ((1 + x) * size.width) / 2, y: ((1 - y) * size.height) / 2};
}
