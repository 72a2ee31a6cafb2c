import {View} from 'react-native';
import {ChartChip, estimateChipWidth} from '@/components/Chart';
import type {Handle} from '@/components/DragSurface';
import {type ColorName, colors, sizes} from '@/theme';
import type {ScreenPoint} from '@/types/geometry';
import {HALO_RADIUS, styles} from './styles';

const CHIP_DISTANCE = HALO_RADIUS + 2;

type ChipSide = 'left' | 'right' | 'top';

/** The chip's box on preferredSide of the handle, or toward the chart's center if that would be clipped. */
function getChipBox(
  {x, y}: ScreenPoint,
  preferredSide: ChipSide,
  width: number,
  chartWidth: number,
) {
  const centeredTop = y - sizes.chartChip / 2;
  const boxes = {
    left: {
      left: x - CHIP_DISTANCE - width,
      top: centeredTop,
      alignItems: 'flex-end',
    },
    right: {
      left: x + CHIP_DISTANCE,
      top: centeredTop,
      alignItems: 'flex-start',
    },
    top: {
      left: x - width / 2,
      top: y - CHIP_DISTANCE - sizes.chartChip,
      alignItems: 'center',
    },
  } as const;

  const box = boxes[preferredSide];
  const isClipped =
    box.top < 0 || box.left < 0 || box.left + width > chartWidth;
  const innerBox = x > chartWidth / 2 ? boxes.left : boxes.right;
  return {...(isClipped ? innerBox : box), width};
}

interface HandleMarkerProps {
  handle: Handle<string>;
  color: ColorName;
  isActive: boolean;
  text: string;
  chipSide: ChipSide;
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
  const chipWidth = estimateChipWidth(text);
  const circleStyle = {
    backgroundColor: colors[color],
    left: handle.x,
    top: handle.y,
  };

  return (
    <>
      <View
        style={[
          styles.chipBox,
          getChipBox(handle, chipSide, chipWidth, chartWidth),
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
