import {View} from 'react-native';
import {Text} from '../Text';
import {AXIS_LABEL_SIZE, styles} from './styles';

export interface AxisTick {
  label: string;
  /** The screen coordinate along the axis. */
  position: number;
}

interface AxisLabelsProps {
  axis: 'left' | 'bottom';
  /** Equally spaced, in any order. */
  ticks: AxisTick[];
}

/**
 * Native text, since SVG text reloads its typeface on every draw on Android.
 * Flexbox distributes the labels, so a change of scale updates one view instead of every label.
 */
export function AxisLabels({axis, ticks}: AxisLabelsProps) {
  const sortedTicks = [...ticks].sort(
    (first, second) => first.position - second.position,
  );
  const start = sortedTicks.at(0)?.position ?? 0;
  const length = (sortedTicks.at(-1)?.position ?? 0) - start;

  return (
    <View
      style={
        axis === 'left'
          ? [
              styles.leftAxis,
              {top: start, height: length + AXIS_LABEL_SIZE.height},
            ]
          : [
              styles.bottomAxis,
              {left: start, width: length + AXIS_LABEL_SIZE.width},
            ]
      }>
      {sortedTicks.map(({label}, index) => (
        <Text
          key={index}
          variant="caption"
          color="axisLabel"
          style={axis === 'bottom' && styles.bottomAxisLabel}>
          {label}
        </Text>
      ))}
    </View>
  );
}
