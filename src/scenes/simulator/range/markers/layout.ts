import {CAPTION_CHARACTER_WIDTH} from '@/theme';
import type {ScreenPoint} from '@/types/geometry';
import type {Shot} from '@/types/shot';
import {
  getDepthM,
  NEAR_M,
  projectFlightPoint,
  projectPoint,
  type RangeCamera,
  toWorldPoint,
} from '../camera';
import {getArcPoint, type Marker} from './distances';

/** x and y are the center of the label. */
export interface MarkerLabel extends ScreenPoint {
  text: string;
  width: number;
}

export const LABEL_HEIGHT = 15;
const LABEL_PADDING = 9;
const LABEL_GAP = 2;
/** The radius of the landing dot. */
const FLIGHT_CLEARANCE = 6;
/** The positions to try on each side of an arc, in order of preference. */
const WIDTH_FRACTIONS = [0.55, 0.7, 0.85, 1, 0.4, 1.25, 0.2];

function isPointNearLabel(
  label: MarkerLabel,
  point: ScreenPoint,
  marginX: number,
  marginY: number,
): boolean {
  return (
    Math.abs(label.x - point.x) < label.width / 2 + marginX &&
    Math.abs(label.y - point.y) < LABEL_HEIGHT / 2 + marginY
  );
}

function isCoveringAny(label: MarkerLabel, points: ScreenPoint[]): boolean {
  return points.some(point =>
    isPointNearLabel(label, point, FLIGHT_CLEARANCE, FLIGHT_CLEARANCE),
  );
}

function getVisibleCandidates(
  marker: Marker,
  widthFractions: number[],
  camera: RangeCamera,
): MarkerLabel[] {
  const width = marker.label.length * CAPTION_CHARACTER_WIDTH + LABEL_PADDING;
  const {size} = camera;

  return widthFractions
    .map(widthFraction => toWorldPoint(getArcPoint(marker, widthFraction)))
    .filter(worldPoint => getDepthM(camera, worldPoint) > NEAR_M)
    .map(worldPoint => projectPoint(camera, worldPoint))
    .filter(
      ({x, y}) =>
        Math.abs(2 * x - size.width) < size.width - width &&
        Math.abs(2 * y - size.height) < size.height - LABEL_HEIGHT,
    )
    .map(({x, y}) => ({x, y, width, text: marker.label}));
}

/** Slides each label along its arc until it clears the landing dots, the other labels and, where possible, the tracer. A label with no free position is omitted. */
export function layOutMarkers(
  markers: Marker[],
  shot: Shot,
  ghost: Shot | null,
  camera: RangeCamera,
): MarkerLabel[] {
  const tracerPoints = shot.result.points.map(point =>
    projectFlightPoint(camera, point),
  );
  const landingPoints = [shot, ghost ?? shot].map(({result}) =>
    projectFlightPoint(camera, result.landingPoint),
  );
  const labels: MarkerLabel[] = [];

  for (const [index, marker] of markers.entries()) {
    // Alternating sides doubles the spacing between the far labels.
    const sides = index % 2 === 0 ? [1, -1] : [-1, 1];
    const widthFractions = sides.flatMap(side =>
      WIDTH_FRACTIONS.map(fraction => side * fraction),
    );
    const freeCandidates = getVisibleCandidates(
      marker,
      widthFractions,
      camera,
    ).filter(
      candidate =>
        !isCoveringAny(candidate, landingPoints) &&
        !labels.some(label =>
          isPointNearLabel(
            candidate,
            label,
            label.width / 2 + LABEL_GAP,
            LABEL_HEIGHT / 2 + LABEL_GAP,
          ),
        ),
    );
    const label =
      freeCandidates.find(
        candidate => !isCoveringAny(candidate, tracerPoints),
      ) ?? freeCandidates[0];
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
