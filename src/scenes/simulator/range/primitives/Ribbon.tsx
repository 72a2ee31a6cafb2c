import {Vector3} from 'three';
import {getMetersPerPoint, type RangeCamera} from '../camera';
import type {GradientStop} from '../scenery';
import {type SceneSelector, useSceneFrame, useSceneStore} from '../sceneState';
import {ColorMesh, type MeshProps} from './ColorMesh';
import {createStripGeometry, setStripPositions} from './geometry';
import {useGeometry} from './useGeometry';

interface RibbonProps extends MeshProps {
  /** Every line must have the same, constant number of points, since the geometry is allocated once. */
  selectLines: SceneSelector<Vector3[][]>;
  maxLineCount?: number;
  /** The cross-section; offset is in screen points from the center line. */
  gradient: GradientStop[];
  isDashed?: boolean;
}

/** Each point with its normal: perpendicular to the line and to the line of sight, and one screen point long. */
function computeSections(points: Vector3[], camera: RangeCamera) {
  const metersPerPoint = getMetersPerPoint(camera);
  const viewVector = new Vector3();

  return points.map((center, index) => {
    viewVector.subVectors(center, camera.perspectiveCamera.position);
    const normal = new Vector3()
      .subVectors(
        points[Math.min(index + 1, points.length - 1)]!,
        points[Math.max(index - 1, 0)]!,
      )
      .cross(viewVector)
      .setLength(metersPerPoint * viewVector.length());
    return {center, normal};
  });
}

/** Lines of constant screen width that face the camera, in one draw call. GL lines are one pixel wide on most phones. */
export function Ribbon({
  selectLines,
  maxLineCount = 1,
  gradient,
  isDashed = false,
  ...meshProps
}: RibbonProps) {
  const store = useSceneStore();
  const geometry = useGeometry(() => {
    const pointsPerLine = selectLines(store.getState())[0]!.length;
    return createStripGeometry(
      maxLineCount * pointsPerLine,
      gradient,
      index => {
        const isBetweenLines = (index + 1) % pointsPerLine === 0;
        const isBetweenDashes = isDashed && index % 2 === 1;
        return !isBetweenLines && !isBetweenDashes;
      },
    );
  });

  useSceneFrame(state => {
    const lines = selectLines(state);
    const vertex = new Vector3();
    setStripPositions(
      geometry,
      lines.flatMap(points => computeSections(points, state.camera)),
      gradient,
      ({center, normal}, offset) =>
        vertex.copy(center).addScaledVector(normal, offset),
    );
    geometry.setDrawRange(
      0,
      (geometry.index!.count / maxLineCount) * lines.length,
    );
  });

  return <ColorMesh {...meshProps} geometry={geometry} />;
}
