import {ColorMesh} from '../primitives/ColorMesh';
import {createRadialGeometry} from '../primitives/geometry';
import {useGeometry} from '../primitives/useGeometry';
import {getSkyPoint, SKY_GRADIENT} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

export function Sky() {
  const geometry = useGeometry(() =>
    createRadialGeometry(SKY_GRADIENT, getSkyPoint),
  );
  return (
    <ColorMesh name="sky" geometry={geometry} renderOrder={RENDER_ORDER.sky} />
  );
}
