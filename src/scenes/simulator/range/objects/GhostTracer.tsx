import {colors} from '@/theme';
import {toWorldPoint} from '../camera';
import {resampleFlight} from '../flightPath';
import {Dot} from '../primitives/Dot';
import {Ribbon} from '../primitives/Ribbon';
import {createLineGradient} from '../scenery';
import {useSceneSelector} from '../sceneState';
import {RENDER_ORDER} from './renderOrder';

const LANDING_RING_RADIUS = 3.4;
const LINE_GRADIENT = createLineGradient(1.8, colors.textSecondary, 0.9);
const LANDING_RING_GRADIENT = LINE_GRADIENT.map(stop => ({
  ...stop,
  offset: stop.offset + LANDING_RING_RADIUS,
}));

export function GhostTracer() {
  const ghost = useSceneSelector(state => state.ghost);
  if (ghost === null) {
    return null;
  }
  const landingPoint = toWorldPoint(ghost.result.landingPoint);

  return (
    <>
      <Ribbon
        name="ghost"
        isDashed
        selectLines={({camera}) => [
          resampleFlight(ghost.result.points, camera),
        ]}
        gradient={LINE_GRADIENT}
        renderOrder={RENDER_ORDER.ghost}
      />
      <Dot
        name="ghostLanding"
        selectPosition={() => landingPoint}
        gradient={LANDING_RING_GRADIENT}
        renderOrder={RENDER_ORDER.ghost}
      />
    </>
  );
}
