import type {Size} from '@/types/geometry';
import type {Units} from '@/types/settings';
import type {Shot} from '@/types/shot';

export interface ShotChartProps {
  shot: Shot;
  ghost: Shot | null;
  units: Units;
  size: Size;
  /** Remarks such as "Very low launch"; each chart shows them in a corner that its flight leaves free. */
  notes: string[];
}
