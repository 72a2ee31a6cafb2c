import type {ComponentProps} from 'react';
import type {Polygon} from '../scenery';
import {ColorMesh} from './ColorMesh';
import {createPolygonGeometry} from './geometry';
import {useGeometry} from './useGeometry';

interface PolygonMeshProps extends Omit<
  ComponentProps<typeof ColorMesh>,
  'geometry'
> {
  /** Read once, on mount. */
  polygons: Polygon[];
}

export function PolygonMesh({polygons, ...meshProps}: PolygonMeshProps) {
  const geometry = useGeometry(() => createPolygonGeometry(polygons));
  return <ColorMesh {...meshProps} geometry={geometry} />;
}
