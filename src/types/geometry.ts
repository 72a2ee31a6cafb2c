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

/** A rectangle in points, relative to the top-left corner of its parent view. */
export interface Box extends Size {
  left: number;
  top: number;
}

/** The direction and magnification of the 3D camera. */
export interface CameraOrbit {
  /** 0 looks down the target line; a positive value moves the camera to the right of it. */
  yawDeg: number;
  /** Below the horizontal. */
  pitchDeg: number;
  zoom: number;
}
