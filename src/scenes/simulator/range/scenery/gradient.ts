export interface GradientStop {
  /** The position of the stop, in the unit that its gradient names. */
  offset: number;
  color: string;
  opacity: number;
}
