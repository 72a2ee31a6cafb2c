import {type SceneStore, SceneStoreContext} from '../sceneState';
import {Backdrop} from './Backdrop';
import {DistanceArcs} from './DistanceArcs';
import {Flags} from './Flags';
import {Floodlights} from './Floodlights';
import {Fog} from './Fog';
import {FrameRenderer} from './FrameRenderer';
import {GhostTracer} from './GhostTracer';
import {Ground} from './Ground';
import {Tracer} from './Tracer';
import {Trees} from './Trees';

interface RangeSceneProps {
  store: SceneStore;
}

export function RangeScene({store}: RangeSceneProps) {
  return (
    <SceneStoreContext value={store}>
      <FrameRenderer />
      <Fog />
      <Backdrop />
      <Ground />
      <Trees />
      <Flags />
      <Floodlights />
      <DistanceArcs />
      <GhostTracer />
      <Tracer />
    </SceneStoreContext>
  );
}
