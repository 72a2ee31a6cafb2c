import {breakpoints, sizes, spacing} from '@/theme';
import type {Size} from '@/types/geometry';
import {clamp} from '@/utils/math';

interface SimulatorLayout {
  isTablet: boolean;
  /** null when the keyboard leaves no height for a chart. */
  chartSize: Size | null;
  /** Width of the chart panel and the result card. */
  outputPanelWidth: number;
  inputPanelWidth: number;
  /** Puts the impact diagram above its controls instead of beside them. */
  isImpactPanelStacked: boolean;
  /** On a phone too short for the whole impact panel, the club row follows it, so that its top is visible. */
  isClubRowFirst: boolean;
}

export const LEGEND_HEIGHT = 32;
const TABLET_OUTPUT_RATIO = 0.54;
const MIN_CHART_HEIGHT = 140;
const MAX_PHONE_CHART_HEIGHT = 300;
/** Height of everything except the chart, from the header to the impact panel, plus the bottom bars. */
const PHONE_RESERVED_HEIGHT = 572;
/** Height of the header, the legend, the bottom bars and the gaps between them. */
const TABLET_RESERVED_HEIGHT = 208;
const RESULT_CARD_HEIGHT = 144;
const MAX_TABLET_CHART_HEIGHT_RATIO = 1.7;
/** Height of the header, the legend and one stepper with its margins. */
const EDITING_RESERVED_HEIGHT = 168;

/** safeArea excludes the system bars; keyboardOverlap is the part of its height that the keyboard covers. */
export function computeSimulatorLayout(
  safeArea: Size,
  keyboardOverlap: number,
  fontScale: number,
): SimulatorLayout {
  const isTablet = safeArea.width >= breakpoints.tabletWidth;
  const fullWidth = safeArea.width - 2 * spacing.md;
  const outputPanelWidth = isTablet
    ? Math.round(fullWidth * TABLET_OUTPUT_RATIO)
    : fullWidth;
  const inputPanelWidth = isTablet
    ? fullWidth - outputPanelWidth - spacing.md
    : fullWidth;
  const isPortraitTablet = isTablet && safeArea.height > safeArea.width;
  const chartHeight = isTablet
    ? clamp(
        safeArea.height -
          TABLET_RESERVED_HEIGHT -
          RESULT_CARD_HEIGHT * fontScale,
        MIN_CHART_HEIGHT,
        Math.round(outputPanelWidth * MAX_TABLET_CHART_HEIGHT_RATIO),
      )
    : Math.min(
        clamp(
          safeArea.height - PHONE_RESERVED_HEIGHT,
          MIN_CHART_HEIGHT,
          MAX_PHONE_CHART_HEIGHT,
        ),
        safeArea.height - keyboardOverlap - EDITING_RESERVED_HEIGHT,
      );

  return {
    isTablet,
    chartSize:
      chartHeight < MIN_CHART_HEIGHT
        ? null
        : {width: outputPanelWidth - 2 * sizes.border, height: chartHeight},
    outputPanelWidth,
    inputPanelWidth,
    isClubRowFirst:
      isTablet || safeArea.height >= PHONE_RESERVED_HEIGHT + MIN_CHART_HEIGHT,
    isImpactPanelStacked:
      isPortraitTablet ||
      inputPanelWidth / fontScale < breakpoints.rowTextWidth,
  };
}
