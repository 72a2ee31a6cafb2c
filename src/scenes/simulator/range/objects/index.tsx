import {memo} from 'react';
import type {Shot} from '@/types/shot';
import type {RangeFraming} from '../framing';
import {CameraSync} from './CameraSync';
import {Clouds} from './Clouds';
import {DistanceArcs} from './DistanceArcs';
import {Flags} from './Flags';
import {Floodlights} from './Floodlights';
import {Fog} from './Fog';
import {FrameRenderer} from './FrameRenderer';
import {GhostTracer} from './GhostTracer';
import {Ground} from './Ground';
import {Hills} from './Hills';
import {Sky} from './Sky';
import {Tracer} from './Tracer';
import {Trees} from './Trees';

const StaticScenery = memo(function StaticSceneryView() {
  return (
    <>
      <Sky />
      <Clouds />
      <Hills />
      <Ground />
      <Trees />
      <Flags />
    </>
  );
});

export interface RangeSceneProps extends RangeFraming {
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
      <CameraSync camera={camera} />
      <FrameRenderer />
      <Fog camera={camera} />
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
