import {useRef} from 'react';
import type {Fog as LinearFog} from 'three';
import {rangeColors} from '@/theme';
import {getFogRange} from '../scenery';
import {useSceneFrame} from '../sceneState';

export function Fog() {
  const fogRef = useRef<LinearFog>(null);

  useSceneFrame(({camera}) => {
    if (fogRef.current) {
      const {nearM, farM} = getFogRange(camera);
      fogRef.current.near = nearM;
      fogRef.current.far = farM;
    }
  });

  return <fog ref={fogRef} attach="fog" args={[rangeColors.fog]} />;
}
