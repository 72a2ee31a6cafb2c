import type {PropsWithChildren} from 'react';
import {Path} from 'react-native-svg';
import {getStartLinePoint} from '@/features/shot';
import {colors} from '@/theme';
import type {Size} from '@/types/geometry';
import type {Units} from '@/types/settings';
import type {GroundTrack} from '@/types/shot';
import {ChartLayer, createLinePath, createTrace, ShotTrace} from '../Chart';
import {createTopDownScales, type GroundExtents} from './scales';
import {TopDownGrid} from './TopDownGrid';

export {
  createTopDownScales,
  type GroundExtents,
  MARGIN as TOP_DOWN_MARGIN,
} from './scales';

interface TopDownPlotProps extends PropsWithChildren {
  track: GroundTrack;
  extents: GroundExtents;
  size: Size;
  units: Units;
}

/** The fairway, the axes, and one flight with its start line. children are SVG elements drawn beneath the flight. */
export function TopDownPlot({
  track,
  extents,
  size,
  units,
  children,
}: TopDownPlotProps) {
  const {toScreenPoint} = createTopDownScales(extents, size);
  const trace = createTrace(track.points.map(toScreenPoint));
  const startLineEnd = toScreenPoint(
    getStartLinePoint(track.startDirDeg, track.landingPoint.x),
  );

  return (
    <>
      <TopDownGrid
        downrangeM={extents.downrangeM}
        lateralM={extents.lateralM}
        size={size}
        units={units}
      />
      <ChartLayer size={size}>
        <Path
          d={`${trace.path}L${startLineEnd.x},${startLineEnd.y}`}
          fill={colors.tracer}
          fillOpacity={0.14}
        />
        <Path
          d={createLinePath([trace.tee, startLineEnd])}
          stroke={colors.startLine}
          strokeWidth={1.5}
          strokeDasharray="2 4"
        />
        {children}
        <ShotTrace {...trace} />
      </ChartLayer>
    </>
  );
}
