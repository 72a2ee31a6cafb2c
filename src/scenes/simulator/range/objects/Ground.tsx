import {PolygonMesh} from '../primitives/PolygonMesh';
import {GROUND_POLYGONS} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

/** The rough, the striped fairway, the greens and the tee box. */
export function Ground() {
  return (
    <PolygonMesh
      name="ground"
      polygons={GROUND_POLYGONS}
      renderOrder={RENDER_ORDER.ground}
      hasFog
    />
  );
}
