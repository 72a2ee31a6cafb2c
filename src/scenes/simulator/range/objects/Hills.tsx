import {PolygonMesh} from '../primitives/PolygonMesh';
import {HILL_POLYGONS} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

export function Hills() {
  return (
    <PolygonMesh
      name="hills"
      polygons={HILL_POLYGONS}
      renderOrder={RENDER_ORDER.hills}
    />
  );
}
