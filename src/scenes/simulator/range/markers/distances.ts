import {CLUB_PRESETS} from '@/constants/clubs';
import {DISTANCE_UNITS} from '@/constants/units';
import {computeExtents} from '@/features/shot';
import type {Units} from '@/types/settings';
import type {FlightPoint, Shot} from '@/types/shot';
import {formatDistance} from '@/utils/format';

export interface Marker {
  label: string;
  distanceM: number;
}

// In the displayed distance unit.
const MARKER_INTERVAL = 50;
const WEDGE_MARKER_INTERVAL = 25;

const ARC_POINT_COUNT = 11;

/** One marker per interval up to the auto-scaled limit, and at least one. The first shows the unit. */
export function createMarkers(
  shot: Shot,
  ghost: Shot | null,
  units: Units,
): Marker[] {
  const interval =
    CLUB_PRESETS[shot.inputs.clubId].category === 'wedge'
      ? WEDGE_MARKER_INTERVAL
      : MARKER_INTERVAL;
  const intervalM = interval * DISTANCE_UNITS[units].sizeM;
  const markerCount = Math.max(
    1,
    Math.floor(computeExtents(shot, ghost).downrangeM / intervalM),
  );

  return Array.from({length: markerCount}, (_, index) => ({
    label:
      index === 0
        ? formatDistance(intervalM, units)
        : String((index + 1) * interval),
    distanceM: (index + 1) * intervalM,
  }));
}

/** A ground point at distanceM from the tee; widthFraction runs from -1 at the arc's left end to 1 at its right. */
export function getArcPoint(
  {distanceM}: Marker,
  widthFraction: number,
): FlightPoint {
  const y = (14 + 0.24 * distanceM) * widthFraction;
  return {x: Math.sqrt(distanceM ** 2 - y ** 2), y, z: 0};
}

export function getArcPoints(marker: Marker): FlightPoint[] {
  return Array.from({length: ARC_POINT_COUNT}, (_, index) =>
    getArcPoint(marker, (2 * index) / (ARC_POINT_COUNT - 1) - 1),
  );
}
