import {CAPTION_CHARACTER_WIDTH} from '@/theme';
import type {Box} from '@/types/geometry';
import type {Shot} from '@/types/shot';
import {
  areBoxesOverlapping,
  countCoveredPoints,
  isBoxInside,
} from '@/utils/boxes';
import {
  getDepthM,
  NEAR_M,
  projectFlightPoint,
  projectPoint,
  type RangeCamera,
  toWorldPoint,
} from '../camera';
import {getArcPoint, type Marker} from './distances';

export interface MarkerLabel extends Box {
  text: string;
}

const LABEL_HEIGHT = 15;
const LABEL_PADDING = 9;
const LABEL_GAP = 2;
/** The radius of the landing dot. */
const FLIGHT_CLEARANCE = 6;
/** The positions to try on each side of an arc, in order of preference. */
const RIGHT_FRACTIONS = [0.55, 0.7, 0.85, 1, 0.4, 1.25, 0.2];
const LEFT_FRACTIONS = RIGHT_FRACTIONS.map(fraction => -fraction);

/** The label centered at widthFraction of the marker's arc, or null if it is out of view there. */
function createLabel(
  {label, distanceM}: Marker,
  widthFraction: number,
  camera: RangeCamera,
): MarkerLabel | null {
  const worldPoint = toWorldPoint(getArcPoint(distanceM, widthFraction));
  if (getDepthM(camera, worldPoint) <= NEAR_M) {
    return null;
  }
  const {x, y} = projectPoint(camera, worldPoint);
  const width = label.length * CAPTION_CHARACTER_WIDTH + LABEL_PADDING;
  // Rounding lets a label that has barely moved skip a re-render.
  const box = {
    left: Math.round(x - width / 2),
    top: Math.round(y - LABEL_HEIGHT / 2),
    width,
    height: LABEL_HEIGHT,
  };
  return isBoxInside(box, camera.size) ? {...box, text: label} : null;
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

  const isFree = (candidate: Box) =>
    countCoveredPoints(candidate, landingPoints, FLIGHT_CLEARANCE) === 0 &&
    !labels.some(label => areBoxesOverlapping(candidate, label, LABEL_GAP));

  function findLabel(marker: Marker, widthFractions: number[]) {
    let labelOverTracer: MarkerLabel | null = null;
    for (const widthFraction of widthFractions) {
      const candidate = createLabel(marker, widthFraction, camera);
      if (candidate && isFree(candidate)) {
        if (
          countCoveredPoints(candidate, tracerPoints, FLIGHT_CLEARANCE) === 0
        ) {
          return candidate;
        }
        labelOverTracer ??= candidate;
      }
    }
    return labelOverTracer;
  }

  for (const [index, marker] of markers.entries()) {
    // Alternating sides doubles the spacing between the far labels.
    const label = findLabel(
      marker,
      index % 2 === 0
        ? [...RIGHT_FRACTIONS, ...LEFT_FRACTIONS]
        : [...LEFT_FRACTIONS, ...RIGHT_FRACTIONS],
    );
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
