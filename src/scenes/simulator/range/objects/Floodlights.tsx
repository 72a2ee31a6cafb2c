import {Vector3} from 'three';
import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';
import {rangeColors} from '@/theme';
import {toWorldPoint} from '../camera';
import {ColorMesh} from '../primitives/ColorMesh';
import {createDiscGeometry} from '../primitives/geometry';
import {PolygonMesh} from '../primitives/PolygonMesh';
import {useGeometry} from '../primitives/useGeometry';
import {createPyramid, getTreeLineOffsetM, type GradientStop} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

const LAMP_HEIGHT_M = 36;
const POLE_RADIUS_M = 0.5;

const POLE_BASES = [110, 220, 330].flatMap(x =>
  [-1, 1].map(side => ({x, y: side * (getTreeLineOffsetM(x) - 6), z: 0})),
);
const POLE_POLYGONS = POLE_BASES.flatMap(base =>
  createPyramid(
    base,
    POLE_RADIUS_M,
    LAMP_HEIGHT_M * 1.04,
    () => rangeColors.pole,
  ),
);
const LAMP_POSITIONS = POLE_BASES.map(base =>
  toWorldPoint({...base, z: LAMP_HEIGHT_M}),
);

/** offset is the radius in meters. */
const LAMP_GRADIENT: GradientStop[] = [
  {offset: 0, color: rangeColors.floodlight, opacity: 1},
  {offset: 1.1, color: rangeColors.floodlight, opacity: 1},
  {offset: 2, color: rangeColors.floodlight, opacity: 0.35},
  {offset: 4, color: rangeColors.floodlight, opacity: 0.12},
  {offset: 9, color: rangeColors.floodlight, opacity: 0},
];

/** A disc that faces the tee. */
function createLampGeometry({x, y, z}: Vector3) {
  return createDiscGeometry(LAMP_GRADIENT)
    .lookAt(new Vector3(-x, -y, -z))
    .translate(x, y, z);
}

export function Floodlights() {
  const lampGeometry = useGeometry(() =>
    mergeGeometries(LAMP_POSITIONS.map(createLampGeometry)),
  );

  return (
    <>
      <PolygonMesh
        name="poles"
        polygons={POLE_POLYGONS}
        renderOrder={RENDER_ORDER.solid}
        hasFog
        hasDepth
      />
      <ColorMesh
        name="lamps"
        geometry={lampGeometry}
        renderOrder={RENDER_ORDER.glow}
      />
    </>
  );
}
