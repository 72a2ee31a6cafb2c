import {memo} from 'react';
import {type BufferGeometry, DoubleSide} from 'three';

export interface MeshProps {
  name: string;
  renderOrder: number;
}

interface ColorMeshProps extends MeshProps {
  geometry: BufferGeometry;
  hasFog?: boolean;
  hasDepth?: boolean;
}

/** An unlit mesh in its vertex colors. Every material is transparent, so that renderOrder alone sorts the scene. */
export const ColorMesh = memo(function ColorMeshView({
  hasFog = false,
  hasDepth = false,
  ...meshProps
}: ColorMeshProps) {
  return (
    <mesh {...meshProps} frustumCulled={false} matrixAutoUpdate={false}>
      <meshBasicMaterial
        vertexColors
        transparent
        forceSinglePass
        side={DoubleSide}
        fog={hasFog}
        depthTest={hasDepth}
        depthWrite={hasDepth}
      />
    </mesh>
  );
});
