import {METERS_PER_YARD} from './units';

export const FAIRWAY_WIDTH_M = 30 * METERS_PER_YARD;
