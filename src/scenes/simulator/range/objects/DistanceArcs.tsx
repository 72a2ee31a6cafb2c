import {colors} from '@/theme';
import {toWorldPoint} from '../camera';
import type {RangeFraming} from '../framing';
import {getArcPoints} from '../markers/distances';
import {Ribbon} from '../primitives/Ribbon';
import {createLineGradient} from '../scenery';
import {RENDER_ORDER} from './renderOrder';

const ARC_GRADIENT = createLineGradient(0.9, colors.text, 0.42);

export function DistanceArcs({markers, camera}: RangeFraming) {
  return markers.map((marker, index) => (
    <Ribbon
      key={index}
      name="distanceArc"
      points={getArcPoints(marker).map(toWorldPoint)}
      gradient={ARC_GRADIENT}
      camera={camera}
      renderOrder={RENDER_ORDER.groundMarking}
    />
  ));
}
