import {hex as getContrastRatio} from 'wcag-contrast';
import {colors} from '@/theme/colors';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'tracer',
  'face',
  'path',
  'ghost',
  'improvement',
];
const SURFACE_COLORS = ['background', 'chrome', 'panel', 'chip', 'control'];

it.each([
  ...TEXT_COLORS.map(textColor => [textColor, SURFACE_COLORS]),
  ['text', ['primary', 'primaryDark', 'primaryLight', 'track']],
  ['axisLabel', ['rough', 'fairway', 'fairwayStripe', 'skyBottom']],
])(
  'gives %s a contrast of at least 4.5:1 on %j',
  (textColor, surfaceColors) => {
    const ratios = surfaceColors.map(surfaceColor =>
      getContrastRatio(colors[textColor], colors[surfaceColor]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
