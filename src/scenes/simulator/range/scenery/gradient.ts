export interface GradientStop {
  /** The position of the stop, in the unit that its gradient names. */
  offset: number;
  color: string;
  opacity: number;
}

/** A gradient for a solid line. Its transparent edges antialias it on Android, which has no MSAA. */
export function createLineGradient(
  width: number,
  color: string,
  opacity: number,
): GradientStop[] {
  const edgeOffset = width / 2;
  return [
    {offset: -edgeOffset - 0.3, color, opacity: 0},
    {offset: -edgeOffset + 0.3, color, opacity},
    {offset: edgeOffset - 0.3, color, opacity},
    {offset: edgeOffset + 0.3, color, opacity: 0},
  ];
}
