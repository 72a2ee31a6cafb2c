import {rangeColors} from '@/theme';
import {toWorldPoint} from '../camera';
import {Dot} from '../primitives/Dot';
import {PolygonMesh} from '../primitives/PolygonMesh';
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

const LAMP_GRADIENT: GradientStop[] = [
  {offset: 0, color: rangeColors.floodlight, opacity: 1},
  {offset: 1.4, color: rangeColors.floodlight, opacity: 1},
  {offset: 2.6, color: rangeColors.floodlight, opacity: 0.35},
  {offset: 5, color: rangeColors.floodlight, opacity: 0.12},
  {offset: 11, color: rangeColors.floodlight, opacity: 0},
];

export function Floodlights() {
  return (
    <>
      <PolygonMesh
        name="poles"
        polygons={POLE_POLYGONS}
        renderOrder={RENDER_ORDER.solid}
        hasFog
        hasDepth
      />
      {LAMP_POSITIONS.map((position, index) => (
        <Dot
          key={index}
          name="lamp"
          selectPosition={() => position}
          gradient={LAMP_GRADIENT}
          renderOrder={RENDER_ORDER.glow}
        />
      ))}
    </>
  );
}
