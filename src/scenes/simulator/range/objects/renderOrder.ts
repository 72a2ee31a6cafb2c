/** Coplanar and overlaid objects are sorted by these values, not by the 16-bit depth buffer. */
export const RENDER_ORDER = {
  sky: 0,
  skyDetail: 1,
  hills: 2,
  ground: 3,
  groundMarking: 4,
  solid: 5,
  glow: 6,
  ghost: 7,
  tracer: 8,
  ball: 9,
} as const;
