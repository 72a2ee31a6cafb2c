import {useThree} from '@react-three/fiber/native';
import {useLayoutEffect} from 'react';
import type {Camera} from 'three';
import type {RangeCamera} from '../camera';

interface CameraSyncProps {
  camera: RangeCamera;
}

/** Copies camera into the renderer's camera, and requests a frame after a change or a return to the foreground. */
export function CameraSync({camera}: CameraSyncProps) {
  const renderCamera: Camera = useThree(state => state.camera);
  const frameloop = useThree(state => state.frameloop);
  const invalidate = useThree(state => state.invalidate);

  useLayoutEffect(() => {
    renderCamera.copy(camera.perspectiveCamera);
    invalidate();
  }, [camera, renderCamera, frameloop, invalidate]);

  return null;
}
