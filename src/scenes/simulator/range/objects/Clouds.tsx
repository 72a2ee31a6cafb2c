import {toRadians} from '@/utils/math';
import {ColorMesh} from '../primitives/ColorMesh';
import {createRadialGeometry} from '../primitives/geometry';
import {useGeometry} from '../primitives/useGeometry';
import {type Cloud, CLOUDS, getCloudGradient, getSkyPoint} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

function CloudMesh(cloud: Cloud) {
  const geometry = useGeometry(() =>
    createRadialGeometry(getCloudGradient(cloud), (angleDeg, offset) =>
      getSkyPoint(
        cloud.bearingDeg +
          offset * cloud.halfWidthDeg * Math.cos(toRadians(angleDeg)),
        cloud.elevationDeg +
          offset * cloud.halfHeightDeg * Math.sin(toRadians(angleDeg)),
      ),
    ),
  );
  return (
    <ColorMesh
      name="cloud"
      geometry={geometry}
      renderOrder={RENDER_ORDER.skyDetail}
    />
  );
}

export function Clouds() {
  return CLOUDS.map((cloud, index) => <CloudMesh key={index} {...cloud} />);
}
