import {Canvas, type Frameloop} from '@react-three/fiber/native';
import {useLayoutEffect, useMemo, useState} from 'react';
import {createStore} from 'zustand';
import {RangeScene} from './objects';
import type {SceneState} from './sceneState';

interface RangeCanvasProps extends SceneState {
  frameloop: Frameloop;
}

/** The scene receives its state through a store, because every render of Canvas traverses the whole React tree. */
export function RangeCanvas({frameloop, ...sceneState}: RangeCanvasProps) {
  const [store] = useState(() => createStore(() => sceneState));

  useLayoutEffect(() => store.setState(sceneState));

  return useMemo(
    () => (
      <Canvas
        flat
        frameloop={frameloop}
        collapsable={false}
        pointerEvents="none">
        <RangeScene store={store} />
      </Canvas>
    ),
    [frameloop, store],
  );
}
