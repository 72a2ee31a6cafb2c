import {useFrame, useThree} from '@react-three/fiber/native';
import {useLayoutEffect, useState} from 'react';
import {useSceneStore} from '../sceneState';

/** A positive priority replaces the default render call. */
const RENDER_PRIORITY = 1;

/** Draws a frame after each change of state. A GL error is rethrown during React's render, where the error boundary can catch it. */
export function FrameRenderer() {
  const store = useSceneStore();
  const frameloop = useThree(state => state.frameloop);
  const invalidate = useThree(state => state.invalidate);
  const [error, setError] = useState<unknown>(null);

  // frameloop changes on a return to the foreground, which also needs a frame.
  useLayoutEffect(() => {
    invalidate();
    return store.subscribe(() => invalidate());
  }, [store, frameloop, invalidate]);

  useFrame(({gl, scene}) => {
    try {
      gl.render(scene, store.getState().camera.perspectiveCamera);
    } catch (renderError) {
      setError(renderError);
    }
  }, RENDER_PRIORITY);

  if (error) {
    throw error;
  }
  return null;
}
