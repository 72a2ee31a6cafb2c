import {PerspectiveCamera, Vector3} from 'three';
import type {CameraOrbit, ScreenPoint, Size} from '@/types/geometry';
import type {FlightPoint} from '@/types/shot';
import {toDegrees, toRadians} from '@/utils/math';

export interface RangeCamera {
  perspectiveCamera: PerspectiveCamera;
  size: Size;
}

/** The camera is positioned for this frustum in every landscape view, so the screen and the share card have the same perspective. */
const FRAMED_FOV_DEG = 30;
const FRAMED_ASPECT = 1.9;
/** A portrait tablet would show the flight too small at FRAMED_ASPECT. */
const PORTRAIT_FRAMED_ASPECT = 1;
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

/** When zooming in, turns toward center faster than the zoom moves it outward, so that it stays in view. */
function applyZoom(
  camera: PerspectiveCamera,
  zoom: number,
  center: Vector3,
): void {
  const centerDirection = center.clone().sub(camera.position).normalize();
  const viewDirection = camera
    .getWorldDirection(new Vector3())
    .lerp(centerDirection, Math.max(0, 1 - 1 / zoom ** 2));
  camera.lookAt(viewDirection.add(camera.position));
  camera.zoom = zoom;
}

/** Looks in the direction of orbit from the closest position that frames every point at zoom 1. */
export function createRangeCamera(
  framedPoints: FlightPoint[],
  zoomCenter: FlightPoint,
  orbit: CameraOrbit,
  size: Size,
): RangeCamera {
  const aspect = size.width / size.height;
  const framedAspect = aspect < 1 ? PORTRAIT_FRAMED_ASPECT : FRAMED_ASPECT;
  const slope = Math.tan(toRadians(FRAMED_FOV_DEG / 2));
  const fovDeg =
    2 * toDegrees(Math.atan(slope * Math.max(1, framedAspect / aspect)));
  const camera = new PerspectiveCamera(fovDeg, aspect, NEAR_M, FAR_M);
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
  const sideSlope = slope * framedAspect * FRAME_FILL.side;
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

  applyZoom(camera, orbit.zoom, toWorldPoint(zoomCenter));
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
  return {perspectiveCamera: camera, size};
}

/** Distance in meters along the viewing direction; negative behind the camera. */
export function getDepthM(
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
    (2 * Math.tan(toRadians(perspectiveCamera.fov / 2))) /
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

export function projectFlightPoint(
  camera: RangeCamera,
  point: FlightPoint,
): ScreenPoint {
  return projectPoint(camera, toWorldPoint(point));
}
