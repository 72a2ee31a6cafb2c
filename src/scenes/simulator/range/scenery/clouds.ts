import {rangeColors} from '@/theme';
import type {GradientStop} from './gradient';

/** An ellipse on the sky that fades toward its edge. */
export interface Cloud {
  bearingDeg: number;
  elevationDeg: number;
  halfWidthDeg: number;
  halfHeightDeg: number;
  color: string;
  opacity: number;
}

/** The first is the glow of the set sun. */
// prettier-ignore
export const CLOUDS: Cloud[] = [
  {bearingDeg: -22, elevationDeg: 1,   halfWidthDeg: 20, halfHeightDeg: 4,    color: rangeColors.sunset, opacity: 0.95},
  {bearingDeg: -28, elevationDeg: 4.2, halfWidthDeg:  9, halfHeightDeg: 0.5,  color: rangeColors.cloud,  opacity: 0.6},
  {bearingDeg: -19, elevationDeg: 5.2, halfWidthDeg:  7, halfHeightDeg: 0.35, color: rangeColors.cloud,  opacity: 0.35},
  {bearingDeg:   5, elevationDeg: 3.7, halfWidthDeg:  9, halfHeightDeg: 0.4,  color: rangeColors.cloud,  opacity: 0.4},
  {bearingDeg:  35, elevationDeg: 4.2, halfWidthDeg: 14, halfHeightDeg: 0.55, color: rangeColors.cloud,  opacity: 0.4},
  {bearingDeg: -80, elevationDeg: 4,   halfWidthDeg: 14, halfHeightDeg: 0.55, color: rangeColors.cloud,  opacity: 0.4},
];

/** offset is the fraction of the cloud's radius. */
export function getCloudGradient({color, opacity}: Cloud): GradientStop[] {
  return [0, 0.25, 0.5, 0.75, 1].map(offset => ({
    offset,
    color,
    opacity: opacity * (1 - offset ** 2) ** 3,
  }));
}
