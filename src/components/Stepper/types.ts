import type {ColorName} from '@/theme';
import type {NumericRange} from '@/types/numericRange';

export type StepDirection = 1 | -1;

export interface StepperProps {
  /** The accessibility name, such as "Face angle". */
  label: string;
  value: number;
  range: NumericRange;
  /** Shown above the value. */
  caption?: string;
  captionColor?: ColorName;
  formatValue: (value: number) => string;
  /** Returns null for text that is not a value. */
  parseText: (text: string) => number | null;
  onChange: (value: number) => void;
  /** Follows a tap, a typed value, or the last onChange of a hold. */
  onCommit?: () => void;
}
