import {colors} from '@/theme';
import type {FlightPoint} from '@/types/shot';
import type {RangeCamera} from '../camera';
import {resampleFlight} from '../flightPath';
import {Dot} from '../primitives/Dot';
import {Ribbon} from '../primitives/Ribbon';
import {createLineGradient} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

const LANDING_RING_RADIUS = 3.4;
const LINE_GRADIENT = createLineGradient(1.8, colors.textSecondary, 0.9);
const LANDING_RING_GRADIENT = LINE_GRADIENT.map(stop => ({
  ...stop,
  offset: stop.offset + LANDING_RING_RADIUS,
}));

interface GhostTracerProps {
  flightPoints: FlightPoint[];
  camera: RangeCamera;
}

export function GhostTracer({flightPoints, camera}: GhostTracerProps) {
  const {points, endPoint} = resampleFlight(flightPoints, camera);
  return (
    <>
      <Ribbon
        name="ghost"
        isDashed
        points={points}
        gradient={LINE_GRADIENT}
        camera={camera}
        renderOrder={RENDER_ORDER.ghost}
      />
      <Dot
        name="ghostLanding"
        position={endPoint}
        gradient={LANDING_RING_GRADIENT}
        camera={camera}
        renderOrder={RENDER_ORDER.ghost}
      />
    </>
  );
}
