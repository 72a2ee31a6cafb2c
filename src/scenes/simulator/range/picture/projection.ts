import {Color, MathUtils, ShapeUtils, type Vector3} from 'three';
import {createLinePath} from '@/components/Chart';
import {rangeColors} from '@/theme';
import {
  getDepthM,
  getMetersPerPoint,
  NEAR_M,
  projectFlightPoint,
  projectPoint,
  type RangeCamera,
  toWorldPoint,
} from '../camera';
import {getFogRange, type Polygon, type Tree, TREE_TIERS} from '../scenery';

export interface FilledPath {
  d: string;
  fill: string;
}

/** Sutherland-Hodgman clipping of a convex polygon. */
function clipToNearPlane(vertices: Vector3[], camera: RangeCamera): Vector3[] {
  return vertices.flatMap((start, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    const startDistanceM = getDepthM(camera, start) - NEAR_M;
    const endDistanceM = getDepthM(camera, end) - NEAR_M;
    const keptVertices = startDistanceM >= 0 ? [start] : [];
    if (startDistanceM * endDistanceM < 0) {
      keptVertices.push(
        start
          .clone()
          .lerp(end, startDistanceM / (startDistanceM - endDistanceM)),
      );
    }
    return keptVertices;
  });
}

/** Consecutive polygons of one color share a path, which leaves no seams between them. */
export function projectPolygons(
  polygons: Polygon[],
  camera: RangeCamera,
): FilledPath[] {
  const paths: FilledPath[] = [];
  for (const {vertices, color} of polygons) {
    const points = clipToNearPlane(vertices, camera).map(vertex =>
      projectPoint(camera, vertex),
    );
    // Overlapping subpaths of opposite winding would cancel each other's fill.
    const d = createLinePath(
      ShapeUtils.isClockWise(points) ? points : points.reverse(),
    );
    const lastPath = paths.at(-1);
    if (lastPath?.fill === color) {
      lastPath.d += d;
    } else if (d !== '') {
      paths.push({d, fill: color});
    }
  }
  return paths;
}

/** The silhouettes of the trees in front of the camera, farthest first. */
export function projectTrees(trees: Tree[], camera: RangeCamera): FilledPath[] {
  const {nearM, farM} = getFogRange(camera);
  return trees
    .map(tree => ({
      ...tree,
      depthM: getDepthM(camera, toWorldPoint({...tree, z: tree.heightM})),
    }))
    .filter(({depthM}) => depthM > NEAR_M)
    .sort((first, second) => second.depthM - first.depthM)
    .map(({x, y, heightM, brightness, depthM}) => {
      const projectTrunk = (heightFraction: number) =>
        projectFlightPoint(camera, {x, y, z: heightFraction * heightM});
      const tierPaths = TREE_TIERS.map(({base, top, radius}) => {
        const center = projectTrunk(base);
        const halfWidth =
          (radius * heightM) / (getMetersPerPoint(camera) * depthM);
        return createLinePath([
          {...center, x: center.x - halfWidth},
          projectTrunk(top),
          {...center, x: center.x + halfWidth},
        ]);
      });
      const color = new Color(rangeColors.foliageShade)
        .lerp(new Color(rangeColors.foliageLit), brightness / 3)
        .lerp(
          new Color(rangeColors.fog),
          MathUtils.smoothstep(depthM, nearM, farM),
        );
      return {d: tierPaths.join(''), fill: color.getStyle()};
    });
}
