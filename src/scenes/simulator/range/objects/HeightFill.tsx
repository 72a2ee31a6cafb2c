import type {Vector3} from 'three';
import {rangeColors} from '@/theme';
import {ColorMesh} from '../primitives/ColorMesh';
import {createStripGeometry, setStripPositions} from '../primitives/geometry';
import {useGeometry} from '../primitives/useGeometry';
import type {GradientStop} from '../scenery';
import {type SceneSelector, useSceneFrame, useSceneStore} from '../sceneState';
import {RENDER_ORDER} from './renderOrder';

/** offset is the fraction of the ball's height. */
const FILL_GRADIENT: GradientStop[] = [
  {offset: 0, color: rangeColors.tracerGlow, opacity: 0},
  {offset: 1, color: rangeColors.tracerGlow, opacity: 0.2},
];

interface HeightFillProps {
  selectPoints: SceneSelector<Vector3[]>;
}

/** A translucent surface from the tracer down to its shadow, which conveys the height. */
export function HeightFill({selectPoints}: HeightFillProps) {
  const store = useSceneStore();
  const geometry = useGeometry(() =>
    createStripGeometry(selectPoints(store.getState()).length, FILL_GRADIENT),
  );

  useSceneFrame(state =>
    setStripPositions(
      geometry,
      selectPoints(state),
      FILL_GRADIENT,
      (point, heightFraction) => point.clone().setY(point.y * heightFraction),
    ),
  );

  return (
    <ColorMesh
      name="heightFill"
      geometry={geometry}
      renderOrder={RENDER_ORDER.glow}
    />
  );
}
