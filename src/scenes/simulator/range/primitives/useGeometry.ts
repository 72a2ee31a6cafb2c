import {useEffect, useState} from 'react';
import type {BufferGeometry} from 'three';

/** Creates a geometry once per mount and disposes of it on unmount. */
export function useGeometry(
  createGeometry: () => BufferGeometry,
): BufferGeometry {
  const [geometry] = useState(createGeometry);
  useEffect(() => () => geometry.dispose(), [geometry]);
  return geometry;
}
