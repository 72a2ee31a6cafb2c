import {Vector3} from 'three';
import {getMetersPerPoint} from '../camera';
import type {GradientStop} from '../scenery';
import {type SceneSelector, useSceneFrame, useSceneStore} from '../sceneState';
import {ColorMesh, type MeshProps} from './ColorMesh';
import {createStripGeometry, setStripPositions} from './geometry';
import {useGeometry} from './useGeometry';

interface RibbonProps extends MeshProps {
  /** The number of points must stay constant, since the geometry is allocated once. */
  selectPoints: SceneSelector<Vector3[]>;
  /** The cross-section; offset is in screen points from the center line. */
  gradient: GradientStop[];
  isDashed?: boolean;
}

/** A line of constant screen width that faces the camera. GL lines are one pixel wide on most phones. */
export function Ribbon({
  selectPoints,
  gradient,
  isDashed = false,
  ...meshProps
}: RibbonProps) {
  const store = useSceneStore();
  const geometry = useGeometry(() =>
    createStripGeometry(
      selectPoints(store.getState()).length,
      gradient,
      index => !isDashed || index % 2 === 0,
    ),
  );

  useSceneFrame(state => {
    const {camera} = state;
    const points = selectPoints(state);
    const metersPerPoint = getMetersPerPoint(camera);
    const scratch = new Vector3();
    const sections = points.map((center, index) => {
      const viewVector = scratch.subVectors(
        center,
        camera.perspectiveCamera.position,
      );
      const tangent = new Vector3().subVectors(
        points[index + 1] ?? center,
        points[index - 1] ?? center,
      );
      return {
        center,
        normal: tangent
          .cross(viewVector)
          .setLength(metersPerPoint * viewVector.length()),
      };
    });
    setStripPositions(
      geometry,
      sections,
      gradient,
      ({center, normal}, offset) =>
        scratch.copy(center).addScaledVector(normal, offset),
    );
  });

  return <ColorMesh {...meshProps} geometry={geometry} />;
}
