import type {ShotChartProps} from '@/components/Chart';
import type {CameraOrbit} from '@/types/geometry';
import {createRangeCamera, type RangeCamera} from './camera';
import {createMarkers, getArcPoint, type Marker} from './markers/distances';

export interface RangeFraming {
  camera: RangeCamera;
  markers: Marker[];
}

/** The part of each distance arc that stays in view. */
const FRAMED_ARC_FRACTIONS = [-0.6, 0.6];

export function computeFraming(
  {shot, ghost, units, size}: Omit<ShotChartProps, 'notes'>,
  orbit: CameraOrbit,
): RangeFraming {
  const markers = createMarkers(shot, ghost, units);
  const framedPoints = [
    ...shot.result.points,
    ...(ghost?.result.points ?? []),
    ...markers.flatMap(marker =>
      FRAMED_ARC_FRACTIONS.map(fraction =>
        getArcPoint(marker.distanceM, fraction),
      ),
    ),
  ];
  return {
    camera: createRangeCamera(
      framedPoints,
      shot.result.landingPoint,
      orbit,
      size,
    ),
    markers,
  };
}
