import {weakMapMemoize} from '@reduxjs/toolkit';
import {colors, rangeColors} from '@/theme';
import {resampleFlight} from '../flightPath';
import {Dot} from '../primitives/Dot';
import {Ribbon} from '../primitives/Ribbon';
import type {GradientStop} from '../scenery';
import type {SceneState} from '../sceneState';
import {HeightFill} from './HeightFill';
import {RENDER_ORDER} from './renderOrder';

const TRACER_GRADIENT: GradientStop[] = [
  {offset: -8, color: rangeColors.tracerGlow, opacity: 0},
  {offset: -2.4, color: rangeColors.tracerGlow, opacity: 0.36},
  {offset: -1.5, color: rangeColors.tracerGlow, opacity: 1},
  {offset: 0, color: rangeColors.tracerCore, opacity: 1},
  {offset: 1.5, color: rangeColors.tracerGlow, opacity: 1},
  {offset: 2.4, color: rangeColors.tracerGlow, opacity: 0.36},
  {offset: 8, color: rangeColors.tracerGlow, opacity: 0},
];

const SHADOW_GRADIENT: GradientStop[] = [
  {offset: -2, color: rangeColors.shadow, opacity: 0},
  {offset: 0, color: rangeColors.shadow, opacity: 0.55},
  {offset: 2, color: rangeColors.shadow, opacity: 0},
];

const BALL_GRADIENT: GradientStop[] = [
  {offset: 0, color: colors.text, opacity: 1},
  {offset: 2.8, color: colors.text, opacity: 1},
  {offset: 3.3, color: colors.tracer, opacity: 1},
  {offset: 4.6, color: colors.tracer, opacity: 1},
  {offset: 5.2, color: rangeColors.tracerGlow, opacity: 0.4},
  {offset: 12, color: rangeColors.tracerGlow, opacity: 0},
];

const selectPoints = weakMapMemoize(
  ({shot, camera, flightProgress}: SceneState) =>
    resampleFlight(shot.result.points, camera, flightProgress),
);
const selectShadowPoints = (state: SceneState) =>
  selectPoints(state).map(point => point.clone().setY(0));
const selectBallPosition = (state: SceneState) => selectPoints(state).at(-1)!;

/** The glowing line, its ground shadow and the ball, which at flightProgress 1 is the landing dot. */
export function Tracer() {
  return (
    <>
      <Ribbon
        name="shadow"
        selectLines={state => [selectShadowPoints(state)]}
        gradient={SHADOW_GRADIENT}
        renderOrder={RENDER_ORDER.groundMarking}
      />
      <HeightFill selectPoints={selectPoints} />
      <Ribbon
        name="tracer"
        selectLines={state => [selectPoints(state)]}
        gradient={TRACER_GRADIENT}
        renderOrder={RENDER_ORDER.tracer}
      />
      <Dot
        name="ball"
        selectPosition={selectBallPosition}
        gradient={BALL_GRADIENT}
        renderOrder={RENDER_ORDER.ball}
      />
    </>
  );
}
