import {rangeColors} from '@/theme';
import type {RangeCamera} from '../camera';
import {getFogRange} from '../scenery';

interface FogProps {
  camera: RangeCamera;
}

export function Fog({camera}: FogProps) {
  const {nearM, farM} = getFogRange(camera);
  return <fog attach="fog" args={[rangeColors.fog]} near={nearM} far={farM} />;
}
