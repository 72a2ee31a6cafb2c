/** A position in points from the top-left corner of a view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Dimensions in points. */
export interface Size {
  width: number;
  height: number;
}
