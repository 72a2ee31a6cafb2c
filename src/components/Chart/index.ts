export {AxisLabels} from './AxisLabels';
export {ChartChip, estimateChipWidth, ChartChips} from './ChartChip';
export {ChartFrame} from './ChartFrame';
export {ChartLayer} from './ChartLayer';
export {GhostTrace, ShotTrace} from './FlightTraces';
export {createGridPath, createLinePath, createTrace} from './paths';
export {chipFrame} from './styles';
export {getTicks} from './ticks';
export type {ShotChartProps} from './types';
