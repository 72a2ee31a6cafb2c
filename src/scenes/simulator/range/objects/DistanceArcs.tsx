import {useShallow} from 'zustand/react/shallow';
import {colors} from '@/theme';
import {toWorldPoint} from '../camera';
import {getArcPoints} from '../markers/distances';
import {Ribbon} from '../primitives/Ribbon';
import {createLineGradient} from '../scenery';
import {type SceneState, useSceneSelector} from '../sceneState';
import {RENDER_ORDER} from './renderOrder';

const ARC_GRADIENT = createLineGradient(0.9, colors.text, 0.42);
/** Arcs at the shortest interval up to 500 yd, which exceeds the longest possible flight. */
const MAX_ARC_COUNT = 20;

const selectDistancesM = ({markers}: SceneState) =>
  markers.map(marker => marker.distanceM);

export function DistanceArcs() {
  const arcs = useSceneSelector(useShallow(selectDistancesM)).map(distanceM =>
    getArcPoints(distanceM).map(toWorldPoint),
  );
  return (
    <Ribbon
      name="distanceArcs"
      selectLines={() => arcs}
      maxLineCount={MAX_ARC_COUNT}
      gradient={ARC_GRADIENT}
      renderOrder={RENDER_ORDER.groundMarking}
    />
  );
}
