import {Text} from '../Text';
import {styles} from './styles';

export interface AxisTick {
  label: string;
  /** The screen coordinate along the axis. */
  position: number;
}

interface AxisLabelsProps {
  leftTicks: AxisTick[];
  bottomTicks: AxisTick[];
}

/** Native text: SVG text reloads its typeface on every draw on Android. */
export function AxisLabels({leftTicks, bottomTicks}: AxisLabelsProps) {
  return (
    <>
      {leftTicks.map(({label, position}, index) => (
        <Text
          key={index}
          variant="caption"
          color="axisLabel"
          style={[styles.leftAxisLabel, {top: position}]}>
          {label}
        </Text>
      ))}
      {bottomTicks.map(({label, position}, index) => (
        <Text
          key={index}
          variant="caption"
          color="axisLabel"
          style={[styles.bottomAxisLabel, {left: position}]}>
          {label}
        </Text>
      ))}
    </>
  );
}
