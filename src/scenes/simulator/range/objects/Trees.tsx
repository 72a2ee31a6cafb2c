import {useLayoutEffect, useRef} from 'react';
import {Color, DoubleSide, type InstancedMesh, Matrix4} from 'three';
import {rangeColors} from '@/theme';
import {toWorldPoint} from '../camera';
import {createPolygonGeometry} from '../primitives/geometry';
import {useGeometry} from '../primitives/useGeometry';
import {createPyramid, TREE_TIERS, TREES} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

const LIGHT_BEARING_RAD = (-2 * Math.PI) / 3;

function getFoliageColor(bearingRad: number): string {
  const illumination = (1 + Math.cos(bearingRad - LIGHT_BEARING_RAD)) / 2;
  return new Color(rangeColors.foliageShade)
    .lerp(new Color(rangeColors.foliageLit), illumination)
    .getStyle();
}

/** A tree of height 1, with its shading in the vertex colors. */
function createTreeGeometry() {
  return createPolygonGeometry(
    TREE_TIERS.flatMap(({base, top, radius}) =>
      createPyramid({x: 0, y: 0, z: base}, radius, top - base, getFoliageColor),
    ),
  );
}

export function Trees() {
  const meshRef = useRef<InstancedMesh>(null);
  const geometry = useGeometry(createTreeGeometry);

  useLayoutEffect(() => {
    TREES.forEach(({x, y, heightM, brightness}, index) => {
      meshRef.current?.setMatrixAt(
        index,
        new Matrix4()
          .makeScale(heightM, heightM, heightM)
          .setPosition(toWorldPoint({x, y, z: 0})),
      );
      meshRef.current?.setColorAt(index, new Color().setScalar(brightness));
    });
  }, []);

  return (
    <instancedMesh
      ref={meshRef}
      name="trees"
      args={[geometry, undefined, TREES.length]}
      renderOrder={RENDER_ORDER.solid}
      frustumCulled={false}>
      <meshBasicMaterial
        vertexColors
        transparent
        forceSinglePass
        side={DoubleSide}
      />
    </instancedMesh>
  );
}
