import type {Size} from '@/types/geometry';

/** In points. Multiples of 3 give whole pixels on a 3× iPhone. */
export const SHARE_CARD_SIZE: Size = {width: 360, height: 648};

/** Pixels per point in the shared PNG. */
export const SHARE_IMAGE_SCALE = 2;
