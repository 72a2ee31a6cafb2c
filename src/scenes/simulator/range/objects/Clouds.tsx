import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';
import {toRadians} from '@/utils/math';
import {ColorMesh} from '../primitives/ColorMesh';
import {createRadialGeometry} from '../primitives/geometry';
import {useGeometry} from '../primitives/useGeometry';
import {type Cloud, CLOUDS, getCloudGradient, getSkyPoint} from '../scenery';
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

export function Clouds() {
  const geometry = useGeometry(() =>
    mergeGeometries(CLOUDS.map(createCloudGeometry)),
  );
  return (
    <ColorMesh
      name="clouds"
      geometry={geometry}
      renderOrder={RENDER_ORDER.skyDetail}
    />
  );
}
