import {useShallow} from 'zustand/react/shallow';
import {colors} from '@/theme';
import {toWorldPoint} from '../camera';
import {getArcPoints} from '../markers/distances';
import {Ribbon} from '../primitives/Ribbon';
import {createLineGradient} from '../scenery';
import {type SceneState, useSceneSelector} from '../sceneState';
import {RENDER_ORDER} from './renderOrder';

const ARC_GRADIENT = createLineGradient(0.9, colors.text, 0.42);

const selectDistancesM = ({markers}: SceneState) =>
  markers.map(marker => marker.distanceM);

export function DistanceArcs() {
  return useSceneSelector(useShallow(selectDistancesM)).map(distanceM => {
    const points = getArcPoints(distanceM).map(toWorldPoint);
    return (
      <Ribbon
        key={distanceM}
        name="distanceArc"
        selectPoints={() => points}
        gradient={ARC_GRADIENT}
        renderOrder={RENDER_ORDER.groundMarking}
      />
    );
  });
}
