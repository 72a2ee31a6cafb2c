export const colors = {
  background: '#000000',
  chrome: '#050505',
  panel: '#0E0E10',
  chip: '#15161B',
  control: '#1C1D23',
  track: '#2C2F35',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textSecondary: '#CFCFCF',
  textMuted: '#9B9B9B',

  primary: '#C91D24',
  primaryDark: '#9E1116',
  primaryLight: '#D9232B',
  glow: 'rgba(255, 20, 20, 0.26)',
  glowBorder: 'rgba(255, 52, 52, 0.3)',
  textSelection: 'rgba(255, 76, 76, 0.55)',

  tracer: '#FF4C4C',
  face: '#F1BE4C',
  path: '#2CB0EF',
  ghost: '#A8A8A8',
  improvement: '#00C95E',

  rough: '#08130D',
  fairway: '#12301E',
  fairwayStripe: '#163A24',
  skyTop: '#05070D',
  skyBottom: '#0F1F29',
  gridLine: 'rgba(255, 255, 255, 0.07)',
  targetLine: 'rgba(255, 255, 255, 0.3)',
  startLine: '#EBDDC3',
  axisLabel: '#9DB0A4',
  clubHead: '#2E3037',
  clubShaft: '#77797E',
} as const;

export type ColorName = keyof typeof colors;
