import {Vector3} from 'three';
import {toRadians} from '@/utils/math';
import {getDepthM, getMetersPerPoint, type RangeCamera} from '../camera';
import type {GradientStop} from '../scenery';
import {ColorMesh, type MeshProps} from './ColorMesh';
import {createRadialGeometry} from './geometry';
import {useGeometry} from './useGeometry';

interface DotProps extends MeshProps {
  position: Vector3;
  /** offset is the radius in screen points. */
  gradient: GradientStop[];
  camera: RangeCamera;
}

function getDiscPoint(angleDeg: number, radius: number): Vector3 {
  return new Vector3(
    Math.cos(toRadians(angleDeg)),
    Math.sin(toRadians(angleDeg)),
    0,
  ).multiplyScalar(radius);
}

/** A disc of constant screen size that faces the camera. */
export function Dot({position, gradient, camera, ...meshProps}: DotProps) {
  const geometry = useGeometry(() =>
    createRadialGeometry(gradient, getDiscPoint),
  );
  return (
    <object3D
      position={position}
      quaternion={camera.perspectiveCamera.quaternion}
      scale={getMetersPerPoint(camera) * getDepthM(camera, position)}>
      <ColorMesh {...meshProps} geometry={geometry} />
    </object3D>
  );
}
