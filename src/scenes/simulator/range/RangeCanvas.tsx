import {Canvas, type Frameloop} from '@react-three/fiber/native';
import {useLayoutEffect, useMemo, useState} from 'react';
import {createStore, type StoreApi, useStore} from 'zustand';
import {RangeScene, type RangeSceneProps} from './objects';

interface ConnectedSceneProps {
  propsStore: StoreApi<RangeSceneProps>;
}

function ConnectedScene({propsStore}: ConnectedSceneProps) {
  return <RangeScene {...useStore(propsStore)} />;
}

interface RangeCanvasProps extends RangeSceneProps {
  frameloop: Frameloop;
}

/** The scene receives its props through a store, because every render of Canvas traverses the whole React tree. */
export function RangeCanvas({frameloop, ...sceneProps}: RangeCanvasProps) {
  const [propsStore] = useState(() => createStore(() => sceneProps));

  useLayoutEffect(
    () => propsStore.setState(sceneProps),
    [propsStore, sceneProps],
  );

  return useMemo(
    () => (
      <Canvas
        flat
        frameloop={frameloop}
        collapsable={false}
        pointerEvents="none">
        <ConnectedScene propsStore={propsStore} />
      </Canvas>
    ),
    [frameloop, propsStore],
  );
}
