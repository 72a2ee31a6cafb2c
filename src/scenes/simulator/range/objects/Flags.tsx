import {PolygonMesh} from '../primitives/PolygonMesh';
import {FLAG_POLYGONS} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

export function Flags() {
  return (
    <PolygonMesh
      name="flags"
      polygons={FLAG_POLYGONS}
      renderOrder={RENDER_ORDER.solid}
      hasFog
      hasDepth
    />
  );
}
