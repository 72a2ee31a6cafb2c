import {useThree} from '@react-three/fiber/native';
import {useLayoutEffect} from 'react';
import {useSceneFrame, useSceneStore} from '../sceneState';

/** A positive priority runs after the objects' updates, and replaces the default render call. */
const RENDER_PRIORITY = 1;

/** Draws one frame after each change of state. */
export function FrameRenderer() {
  const store = useSceneStore();
  const {gl, scene, frameloop, invalidate} = useThree();

  // frameloop changes on a return to the foreground, which also needs a frame.
  useLayoutEffect(() => {
    invalidate();
    return store.subscribe(() => invalidate());
  }, [store, frameloop, invalidate]);

  useSceneFrame(
    ({camera}) => gl.render(scene, camera.perspectiveCamera),
    RENDER_PRIORITY,
  );

  return null;
}
