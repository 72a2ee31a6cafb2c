import {useFrame} from '@react-three/fiber/native';
import {createContext, useState} from 'react';
import {type StoreApi, useStore} from 'zustand';
import type {Shot} from '@/types/shot';
import {useRequiredContext} from '@/utils/useRequiredContext';
import type {RangeFraming} from './framing';

/** Everything that varies in the GL scene. Objects read it before each frame, so a change needs no React render. */
export interface SceneState extends RangeFraming {
  shot: Shot;
  ghost: Shot | null;
  /** The drawn part of the flight, from 0 to 1. */
  flightProgress: number;
}

export type SceneStore = StoreApi<SceneState>;
export type SceneSelector<Value> = (state: SceneState) => Value;

export const SceneStoreContext = createContext<SceneStore | null>(null);

export function useSceneStore(): SceneStore {
  return useRequiredContext(SceneStoreContext, 'SceneStoreContext');
}

/** Re-renders when the selected value changes; for adding and removing objects. */
export function useSceneSelector<Value>(selector: SceneSelector<Value>): Value {
  return useStore(useSceneStore(), selector);
}

/** Calls onFrame in each frame. An error is rethrown during React's render, where the error boundary can catch it. */
export function useSceneFrame(
  onFrame: (state: SceneState) => void,
  priority = 0,
): void {
  const store = useSceneStore();
  const [error, setError] = useState<unknown>(null);

  useFrame(() => {
    try {
      onFrame(store.getState());
    } catch (frameError) {
      setError(frameError);
    }
  }, priority);

  if (error) {
    throw error;
  }
}
