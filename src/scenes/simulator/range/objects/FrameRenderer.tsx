import {useFrame} from '@react-three/fiber/native';
import {useState} from 'react';

/** A positive priority replaces the default render call. */
const RENDER_PRIORITY = 1;

/** Draws each frame. A GL error is rethrown during React's render, where the error boundary can catch it. */
export function FrameRenderer() {
  const [error, setError] = useState<unknown>(null);

  useFrame(({gl, scene, camera}) => {
    try {
      gl.render(scene, camera);
    } catch (renderError) {
      setError(renderError);
    }
  }, RENDER_PRIORITY);

  if (error) {
    throw error;
  }
  return null;
}
