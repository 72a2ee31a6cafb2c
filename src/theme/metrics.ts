export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {control: 12, row: 18, panel: 24, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  icon: 22,
  largeIcon: 56,
  thumbnail: 56,
  switchWidth: 51,
  maxDialogWidth: 420,
  border: 1,
  header: 48,
  chartChip: 23,
  /** Upper bound on the width of a single column on a tablet. */
  maxContentWidth: 640,
} as const;

export const breakpoints = {
  tabletWidth: 700,
  /** Below this textWidth (panel width / font scale), side-by-side content is stacked. */
  rowTextWidth: 285,
} as const;

export const opacities = {pressed: 0.6, disabled: 0.3} as const;

export const durations = {shortMs: 160} as const;

/** A column that fills a phone and is centered on a tablet. */
export const centeredColumn = {
  alignSelf: 'center',
  maxWidth: sizes.maxContentWidth,
  width: '100%',
} as const;
