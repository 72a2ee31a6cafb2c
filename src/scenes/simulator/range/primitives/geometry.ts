import {
  BufferAttribute,
  BufferGeometry,
  Color,
  Float32BufferAttribute,
  Vector3,
} from 'three';
import {toRadians} from '@/utils/math';
import type {GradientStop, Polygon} from '../scenery';

/** Triangulates each polygon as a fan. */
export function createPolygonGeometry(polygons: Polygon[]): BufferGeometry {
  const positions: number[] = [];
  const vertexColors: number[] = [];
  const indices: number[] = [];

  for (const {vertices, color} of polygons) {
    const firstIndex = positions.length / 3;
    const {r, g, b} = new Color(color);
    vertices.forEach(({x, y, z}, index) => {
      positions.push(x, y, z);
      vertexColors.push(r, g, b, 1);
      if (index >= 2) {
        indices.push(firstIndex, firstIndex + index - 1, firstIndex + index);
      }
    });
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(vertexColors, 4))
    .setIndex(indices);
}

/**
 * A strip of sectionCount cross-sections, each with one vertex per gradient stop.
 * Positions start at zero; isSegmentDrawn selects the segments between consecutive sections.
 */
export function createStripGeometry(
  sectionCount: number,
  gradient: GradientStop[],
  isSegmentDrawn = (_index: number) => true,
): BufferGeometry {
  const stopCount = gradient.length;
  const sectionColors = gradient.flatMap(({color, opacity}) => [
    ...new Color(color).toArray(),
    opacity,
  ]);
  const indices: number[] = [];

  for (let section = 0; section < sectionCount - 1; section += 1) {
    if (!isSegmentDrawn(section)) {
      continue;
    }
    for (let stop = 0; stop < stopCount - 1; stop += 1) {
      const index = section * stopCount + stop;
      const nextIndex = index + stopCount;
      indices.push(
        index,
        index + 1,
        nextIndex,
        index + 1,
        nextIndex + 1,
        nextIndex,
      );
    }
  }
  return new BufferGeometry()
    .setAttribute(
      'position',
      new BufferAttribute(new Float32Array(sectionCount * stopCount * 3), 3),
    )
    .setAttribute(
      'color',
      new Float32BufferAttribute(
        Array(sectionCount).fill(sectionColors).flat(),
        4,
      ),
    )
    .setIndex(indices);
}

/** Overwrites the positions of a strip geometry in place. */
export function setStripPositions<Section>(
  geometry: BufferGeometry,
  sections: Section[],
  gradient: GradientStop[],
  getPosition: (section: Section, offset: number) => Vector3,
): void {
  const positions = geometry.getAttribute('position');
  let index = 0;
  for (const section of sections) {
    for (const {offset} of gradient) {
      getPosition(section, offset).toArray(positions.array, index);
      index += 3;
    }
  }
  positions.needsUpdate = true;
}

/** A closed strip whose sections are at equal angles: a dome, a disc or an ellipse. */
export function createRadialGeometry(
  gradient: GradientStop[],
  getPosition: (angleDeg: number, offset: number) => Vector3,
): BufferGeometry {
  const anglesDeg = Array.from({length: 37}, (_, index) => index * 10);
  const geometry = createStripGeometry(anglesDeg.length, gradient);
  setStripPositions(geometry, anglesDeg, gradient, getPosition);
  return geometry;
}

/** A disc in the xy plane; the offset of each stop is its radius. */
export function createDiscGeometry(gradient: GradientStop[]): BufferGeometry {
  return createRadialGeometry(gradient, (angleDeg, radius) =>
    new Vector3(
      Math.cos(toRadians(angleDeg)),
      Math.sin(toRadians(angleDeg)),
      0,
    ).multiplyScalar(radius),
  );
}
