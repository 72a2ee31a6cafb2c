import {memo} from 'react';
import {Text} from '../Text';
import {styles} from './styles';

export interface AxisTick {
  label: string;
  /** The screen coordinate along the axis. */
  position: number;
}

interface AxisLabelProps extends AxisTick {
  axis: 'left' | 'bottom';
}

const AxisLabel = memo(function AxisLabelView({
  axis,
  label,
  position,
}: AxisLabelProps) {
  return (
    <Text
      variant="caption"
      color="axisLabel"
      style={
        axis === 'left'
          ? [styles.leftAxisLabel, {top: position}]
          : [styles.bottomAxisLabel, {left: position}]
      }>
      {label}
    </Text>
  );
});

interface AxisLabelsProps extends Pick<AxisLabelProps, 'axis'> {
  ticks: AxisTick[];
}

/** Native text, since SVG text reloads its typeface on every draw on Android. Rounded positions let most labels skip a re-render. */
export function AxisLabels({axis, ticks}: AxisLabelsProps) {
  return ticks.map(({label, position}, index) => (
    <AxisLabel
      key={index}
      axis={axis}
      label={label}
      position={Math.round(position)}
    />
  ));
}
