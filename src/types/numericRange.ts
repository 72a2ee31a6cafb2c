/** The multiples of step from min to max, inclusive. */
export interface NumericRange {
  min: number;
  max: number;
  step: number;
}
