import {CLUB_PRESETS} from '@/constants/clubs';
import {FAIRWAY_WIDTH_M} from '@/constants/fairway';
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
/** The angle by which an arc extends beyond each edge of the fairway. */
const ARC_SPREAD_RAD = 0.24;

/** Markers up to the auto-scaled limit; a wedge adds the intermediate ones within its own limit. The first shows the unit. */
export function createMarkers(
  shot: Shot,
  ghost: Shot | null,
  units: Units,
): Marker[] {
  const {sizeM} = DISTANCE_UNITS[units];
  function getMultiples(interval: number, limitM: number): number[] {
    const count = Math.max(1, Math.floor(limitM / sizeM / interval));
    return Array.from({length: count}, (_, index) => (index + 1) * interval);
  }

  const isWedge = CLUB_PRESETS[shot.inputs.clubId].category === 'wedge';
  const distances = new Set([
    ...(isWedge
      ? getMultiples(
          WEDGE_MARKER_INTERVAL,
          computeExtents(shot, null).downrangeM,
        )
      : []),
    ...getMultiples(MARKER_INTERVAL, computeExtents(shot, ghost).downrangeM),
  ]);

  return Array.from(distances, (distance, index) => ({
    label:
      index === 0 ? formatDistance(distance * sizeM, units) : String(distance),
    distanceM: distance * sizeM,
  }));
}

/** A ground point at distanceM from the tee; widthFraction runs from -1 at the arc's left end to 1 at its right. */
export function getArcPoint(
  distanceM: number,
  widthFraction: number,
): FlightPoint {
  const halfLengthM = FAIRWAY_WIDTH_M / 2 + ARC_SPREAD_RAD * distanceM;
  const bearingRad = (halfLengthM * widthFraction) / distanceM;
  return {
    x: distanceM * Math.cos(bearingRad),
    y: distanceM * Math.sin(bearingRad),
    z: 0,
  };
}

export function getArcPoints(distanceM: number): FlightPoint[] {
  return Array.from({length: ARC_POINT_COUNT}, (_, index) =>
    getArcPoint(distanceM, (2 * index) / (ARC_POINT_COUNT - 1) - 1),
  );
}
