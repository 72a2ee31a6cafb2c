import {useThree} from '@react-three/fiber/native';
import {useLayoutEffect} from 'react';
import {Vector3} from 'three';
import {getMetersPerPoint, type RangeCamera} from '../camera';
import type {GradientStop} from '../scenery';
import {ColorMesh, type MeshProps} from './ColorMesh';
import {createStripGeometry, setStripPositions} from './geometry';
import {useGeometry} from './useGeometry';

interface RibbonProps extends MeshProps {
  /** Its length must stay constant, since the geometry is allocated once. */
  points: Vector3[];
  /** The cross-section; offset is in screen points from the center line. */
  gradient: GradientStop[];
  isDashed?: boolean;
  camera: RangeCamera;
}

/** A line of constant screen width that faces the camera. GL lines are one pixel wide on most phones. */
export function Ribbon({
  points,
  gradient,
  isDashed = false,
  camera,
  ...meshProps
}: RibbonProps) {
  const invalidate = useThree(state => state.invalidate);
  const geometry = useGeometry(() =>
    createStripGeometry(
      points.length,
      gradient,
      index => !isDashed || index % 2 === 0,
    ),
  );

  useLayoutEffect(() => {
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
    invalidate();
  }, [points, gradient, camera, geometry, invalidate]);

  return <ColorMesh {...meshProps} geometry={geometry} />;
}
