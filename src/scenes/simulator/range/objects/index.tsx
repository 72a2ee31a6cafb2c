import {memo} from 'react';
import {rangeColors} from '@/theme';
import type {Shot} from '@/types/shot';
import type {RangeFraming} from '../framing';
import {FOG_FAR_M, FOG_NEAR_M} from '../scenery';
import {CameraRig} from './CameraRig';
import {Clouds} from './Clouds';
import {DistanceArcs} from './DistanceArcs';
import {Flags} from './Flags';
import {Floodlights} from './Floodlights';
import {GhostTracer} from './GhostTracer';
import {Ground} from './Ground';
import {Hills} from './Hills';
import {Sky} from './Sky';
import {Tracer} from './Tracer';
import {Trees} from './Trees';

const StaticScenery = memo(function StaticSceneryView() {
  return (
    <>
      <fog attach="fog" args={[rangeColors.fog, FOG_NEAR_M, FOG_FAR_M]} />
      <Sky />
      <Clouds />
      <Hills />
      <Ground />
      <Trees />
      <Flags />
    </>
  );
});

interface RangeSceneProps extends RangeFraming {
  shot: Shot;
  ghost: Shot | null;
  /** The drawn part of the flight, from 0 to 1. */
  flightProgress: number;
}

export function RangeScene({
  camera,
  markers,
  shot,
  ghost,
  flightProgress,
}: RangeSceneProps) {
  return (
    <>
      <CameraRig camera={camera} />
      <StaticScenery />
      <Floodlights camera={camera} />
      <DistanceArcs markers={markers} camera={camera} />
      {ghost && (
        <GhostTracer flightPoints={ghost.result.points} camera={camera} />
      )}
      <Tracer
        flightPoints={shot.result.points}
        progress={flightProgress}
        camera={camera}
      />
    </>
  );
}
