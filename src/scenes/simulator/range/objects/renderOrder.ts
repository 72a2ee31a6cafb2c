/** Coplanar and overlaid objects are sorted by these values, not by the 16-bit depth buffer. */
export const RENDER_ORDER = {
  backdrop: 0,
  ground: 1,
  groundMarking: 2,
  solid: 3,
  glow: 4,
  ghost: 5,
  tracer: 6,
  ball: 7,
} as const;
