import {colors, rangeColors} from '@/theme';
import type {FlightPoint} from '@/types/shot';
import type {RangeCamera} from '../camera';
import {resampleFlight} from '../flightPath';
import {Dot} from '../primitives/Dot';
import {Ribbon} from '../primitives/Ribbon';
import type {GradientStop} from '../scenery';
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

interface TracerProps {
  flightPoints: FlightPoint[];
  progress: number;
  camera: RangeCamera;
}

/** The glowing line, its ground shadow and the ball, which at progress 1 is the landing dot. */
export function Tracer({flightPoints, progress, camera}: TracerProps) {
  const {points, endPoint} = resampleFlight(flightPoints, camera, progress);
  const shadowPoints = points.map(point => point.clone().setY(0));

  return (
    <>
      <Ribbon
        name="shadow"
        points={shadowPoints}
        gradient={SHADOW_GRADIENT}
        camera={camera}
        renderOrder={RENDER_ORDER.groundMarking}
      />
      <HeightFill points={points} />
      <Ribbon
        name="tracer"
        points={points}
        gradient={TRACER_GRADIENT}
        camera={camera}
        renderOrder={RENDER_ORDER.tracer}
      />
      <Dot
        name="ball"
        position={endPoint}
        gradient={BALL_GRADIENT}
        camera={camera}
        renderOrder={RENDER_ORDER.ball}
      />
    </>
  );
}
