import {Circle, Defs, Line, LinearGradient, Path, Stop} from 'react-native-svg';
import {
  ChartFrame,
  ChartLayer,
  createTrace,
  GhostTrace,
  type ShotChartProps,
  ShotTrace,
} from '@/components/Chart';
import {computeExtents} from '@/features/shot';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import {formatDistance, formatHeight, formatWholeAngle} from '@/utils/format';
import {findMinimum} from '@/utils/math';
import {createSideScales} from './scales';
import {SideChips} from './SideChips';
import {SideGrid} from './SideGrid';

const ARC_GRADIENT = (
  <Defs>
    <LinearGradient id="arcFill" x1={0} y1={0} x2={0} y2={1}>
      <Stop offset={0} stopColor={colors.tracer} stopOpacity={0.3} />
      <Stop offset={1} stopColor={colors.tracer} stopOpacity={0} />
    </LinearGradient>
  </Defs>
);

export function SideChart({shot, ghost, units, size, notes}: ShotChartProps) {
  const {result} = shot;
  const extents = computeExtents(shot, ghost);
  const {toScreenPoint} = createSideScales(extents, size);
  const shotPoints = result.points.map(toScreenPoint);
  const apexPoint = findMinimum(shotPoints, point => point.y);
  const trace = createTrace(shotPoints);
  const ghostPoints = ghost?.result.points.map(toScreenPoint) ?? [];

  const apex = formatHeight(result.apexM, units);
  const carry = formatDistance(result.carryM, units);
  const descent = formatWholeAngle(result.descentDeg);
  const description = translate('charts.description.side', {
    label: result.label,
    apex,
    carry,
    descent,
  });

  return (
    <ChartFrame size={size} description={description} notes={notes}>
      <SideGrid
        downrangeM={extents.downrangeM}
        heightM={extents.heightM}
        size={size}
        units={units}
      />
      <ChartLayer size={size}>
        {ARC_GRADIENT}
        <Path d={trace.path} fill="url(#arcFill)" />
        <Line
          x1={apexPoint.x}
          x2={apexPoint.x}
          y1={apexPoint.y}
          y2={trace.landing.y}
          stroke={colors.targetLine}
          strokeDasharray="2 4"
        />
        {ghost && <GhostTrace {...createTrace(ghostPoints)} />}
        <ShotTrace {...trace} />
        <Circle cx={apexPoint.x} cy={apexPoint.y} r={3} fill={colors.text} />
      </ChartLayer>
      <SideChips
        drawing={{
          size,
          shotPoints,
          ghostPoints,
          apexPoint,
          landingPoint: trace.landing,
        }}
        apex={translate('charts.apex', {height: apex})}
        carry={translate('charts.carry', {distance: carry})}
        descent={translate('charts.descent', {angle: descent})}
        notes={notes}
      />
    </ChartFrame>
  );
}
