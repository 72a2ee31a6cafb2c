import {Vector3} from 'three';
import {getMetersPerPoint, type RangeCamera} from '../camera';
import type {GradientStop} from '../scenery';
import {type SceneSelector, useSceneFrame, useSceneStore} from '../sceneState';
import {ColorMesh, type MeshProps} from './ColorMesh';
import {createStripGeometry} from './geometry';
import {useGeometry} from './useGeometry';

interface RibbonProps extends MeshProps {
  /** Every line must have the same, constant number of points, since the geometry is allocated once. */
  selectLines: SceneSelector<Vector3[][]>;
  maxLineCount?: number;
  /** The cross-section; offset is in screen points from the center line. */
  gradient: GradientStop[];
  isDashed?: boolean;
}

/** Writes into positions one vertex per gradient stop across each point, perpendicular to the line and to the line of sight. */
function writeVertices(
  positions: ArrayLike<number>,
  lines: Vector3[][],
  gradient: GradientStop[],
  camera: RangeCamera,
): void {
  const metersPerPoint = getMetersPerPoint(camera);
  const viewVector = new Vector3();
  const normal = new Vector3();
  const vertex = new Vector3();
  let arrayIndex = 0;

  for (const points of lines) {
    points.forEach((center, index) => {
      viewVector.subVectors(center, camera.perspectiveCamera.position);
      normal
        .subVectors(
          points[Math.min(index + 1, points.length - 1)]!,
          points[Math.max(index - 1, 0)]!,
        )
        .cross(viewVector)
        .setLength(metersPerPoint * viewVector.length());
      for (const {offset} of gradient) {
        vertex
          .copy(center)
          .addScaledVector(normal, offset)
          .toArray(positions, arrayIndex);
        arrayIndex += 3;
      }
    });
  }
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
    const positions = geometry.getAttribute('position');
    writeVertices(positions.array, lines, gradient, state.camera);
    positions.needsUpdate = true;
    geometry.setDrawRange(
      0,
      (geometry.index!.count / maxLineCount) * lines.length,
    );
  });

  return <ColorMesh {...meshProps} geometry={geometry} />;
}
