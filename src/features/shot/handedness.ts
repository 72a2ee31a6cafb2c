import type {Handedness} from '@/types/shot';

/** The factor that converts a lateral value between the golfer's frame and the range's frame. */
export function getLateralSign(handedness: Handedness): 1 | -1 {
  return handedness === 'right' ? 1 : -1;
}
