import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';
import {toRadians} from '@/utils/math';
import {ColorMesh} from '../primitives/ColorMesh';
import {
  createPolygonGeometry,
  createRadialGeometry,
} from '../primitives/geometry';
import {useGeometry} from '../primitives/useGeometry';
import {
  type Cloud,
  CLOUDS,
  getCloudGradient,
  getSkyPoint,
  HILL_POLYGONS,
  SKY_GRADIENT,
} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

function createCloudGeometry(cloud: Cloud) {
  return createRadialGeometry(getCloudGradient(cloud), (angleDeg, offset) =>
    getSkyPoint(
      cloud.bearingDeg +
        offset * cloud.halfWidthDeg * Math.cos(toRadians(angleDeg)),
      cloud.elevationDeg +
        offset * cloud.halfHeightDeg * Math.sin(toRadians(angleDeg)),
    ),
  );
}

/** The sky, the clouds and the hills, in that order in one draw call. */
export function Backdrop() {
  const geometry = useGeometry(() =>
    mergeGeometries([
      createRadialGeometry(SKY_GRADIENT, getSkyPoint),
      ...CLOUDS.map(createCloudGeometry),
      createPolygonGeometry(HILL_POLYGONS),
    ]),
  );
  return (
    <ColorMesh
      name="backdrop"
      geometry={geometry}
      renderOrder={RENDER_ORDER.backdrop}
    />
  );
}
