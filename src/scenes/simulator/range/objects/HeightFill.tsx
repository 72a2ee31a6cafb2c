import {useLayoutEffect} from 'react';
import type {Vector3} from 'three';
import {rangeColors} from '@/theme';
import {ColorMesh} from '../primitives/ColorMesh';
import {createStripGeometry, setStripPositions} from '../primitives/geometry';
import {useGeometry} from '../primitives/useGeometry';
import type {GradientStop} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

/** offset is the fraction of the ball's height. */
const FILL_GRADIENT: GradientStop[] = [
  {offset: 0, color: rangeColors.tracerGlow, opacity: 0},
  {offset: 1, color: rangeColors.tracerGlow, opacity: 0.2},
];

interface HeightFillProps {
  points: Vector3[];
}

/** A translucent surface from the tracer down to its shadow, which conveys the height. */
export function HeightFill({points}: HeightFillProps) {
  const geometry = useGeometry(() =>
    createStripGeometry(points.length, FILL_GRADIENT),
  );

  useLayoutEffect(() => {
    setStripPositions(
      geometry,
      points,
      FILL_GRADIENT,
      (point, heightFraction) => point.clone().setY(point.y * heightFraction),
    );
  }, [geometry, points]);

  return (
    <ColorMesh
      name="heightFill"
      geometry={geometry}
      renderOrder={RENDER_ORDER.glow}
    />
  );
}
