import type {RangeCamera} from '../camera';

/** Measured from the tee's distance, so that a distant camera does not see the whole range through fog. */
export function getFogRange({perspectiveCamera}: RangeCamera) {
  const teeDistanceM = perspectiveCamera.position.length();
  return {nearM: teeDistanceM + 90, farM: teeDistanceM + 1300};
}
