import type {Vector3} from 'three';
import type {GroundPoint} from '@/types/shot';
import {toWorldPoint} from '../camera';

/** A convex, flat-colored face in world coordinates. GL and the share card's SVG draw the same polygons. */
export interface Polygon {
  vertices: Vector3[];
  color: string;
}

const ELLIPSE_VERTEX_COUNT = 28;

export function createGroundRectangle(
  min: GroundPoint,
  max: GroundPoint,
  color: string,
): Polygon {
  const corners = [min, {x: min.x, y: max.y}, max, {x: max.x, y: min.y}];
  return {
    color,
    vertices: corners.map(corner => toWorldPoint({...corner, z: 0})),
  };
}

export function createGroundEllipse(
  center: GroundPoint,
  radii: GroundPoint,
  color: string,
): Polygon {
  const vertices = Array.from({length: ELLIPSE_VERTEX_COUNT}, (_, index) => {
    const angleRad = (2 * Math.PI * index) / ELLIPSE_VERTEX_COUNT;
    return toWorldPoint({
      x: center.x + radii.x * Math.cos(angleRad),
      y: center.y + radii.y * Math.sin(angleRad),
      z: 0,
    });
  });
  return {color, vertices};
}
