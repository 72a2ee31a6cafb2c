import {useRef} from 'react';
import type {Object3D, Vector3} from 'three';
import {getDepthM, getMetersPerPoint} from '../camera';
import type {GradientStop} from '../scenery';
import {type SceneSelector, useSceneFrame} from '../sceneState';
import {ColorMesh, type MeshProps} from './ColorMesh';
import {createDiscGeometry} from './geometry';
import {useGeometry} from './useGeometry';

interface DotProps extends MeshProps {
  selectPosition: SceneSelector<Vector3>;
  /** offset is the radius in screen points. */
  gradient: GradientStop[];
}

/** A disc of constant screen size that faces the camera. */
export function Dot({selectPosition, gradient, ...meshProps}: DotProps) {
  const objectRef = useRef<Object3D>(null);
  const geometry = useGeometry(() => createDiscGeometry(gradient));

  useSceneFrame(state => {
    const {camera} = state;
    const position = selectPosition(state);
    objectRef.current?.position.copy(position);
    objectRef.current?.quaternion.copy(camera.perspectiveCamera.quaternion);
    objectRef.current?.scale.setScalar(
      getMetersPerPoint(camera) * getDepthM(camera, position),
    );
  });

  return (
    <object3D ref={objectRef}>
      <ColorMesh {...meshProps} geometry={geometry} />
    </object3D>
  );
}
