import {View} from 'react-native';
import {ChartChip} from '@/components/Chart';
import type {Handle} from '@/components/DragSurface';
import {TOP_DOWN_MARGIN} from '@/components/TopDownPlot';
import {type ColorName, colors, sizes, spacing} from '@/theme';
import {clamp} from '@/utils/math';
import {CHIP_BOX_WIDTH, HALO_RADIUS, styles} from './styles';

const CHIP_DISTANCE = HALO_RADIUS + 2;

/** The chip box's offset from the handle, and the chip's alignment within the box. */
const CHIP_LAYOUTS = {
  left: {
    x: -CHIP_DISTANCE - CHIP_BOX_WIDTH,
    y: -sizes.chartChip / 2,
    alignItems: 'flex-end',
  },
  right: {x: CHIP_DISTANCE, y: -sizes.chartChip / 2, alignItems: 'flex-start'},
  top: {
    x: -CHIP_BOX_WIDTH / 2,
    y: -CHIP_DISTANCE - sizes.chartChip,
    alignItems: 'center',
  },
} as const;

interface HandleMarkerProps {
  handle: Handle<string>;
  color: ColorName;
  isActive: boolean;
  text: string;
  chipSide: keyof typeof CHIP_LAYOUTS;
  chartWidth: number;
}

export function HandleMarker({
  handle,
  color,
  isActive,
  text,
  chipSide,
  chartWidth,
}: HandleMarkerProps) {
  const circleStyle = {
    backgroundColor: colors[color],
    left: handle.x,
    top: handle.y,
  };
  const maxChipLeft = chartWidth - CHIP_BOX_WIDTH;
  const preferredLeft = handle.x + CHIP_LAYOUTS[chipSide].x;
  const fitsBeside =
    chipSide !== 'top' && preferredLeft >= 0 && preferredLeft <= maxChipLeft;
  const {x, y, alignItems} = CHIP_LAYOUTS[fitsBeside ? chipSide : 'top'];
  const left = fitsBeside
    ? preferredLeft
    : clamp(handle.x + x, TOP_DOWN_MARGIN.side, maxChipLeft);

  return (
    <>
      <View
        style={[
          styles.chipBox,
          {alignItems, left, top: Math.max(spacing.xs, handle.y + y)},
        ]}>
        <ChartChip text={text} />
      </View>
      <View style={[styles.halo, isActive && styles.activeHalo, circleStyle]} />
      <View
        testID={`${handle.name}-handle`}
        style={[styles.knob, circleStyle]}
      />
    </>
  );
}
