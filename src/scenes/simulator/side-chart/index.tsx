import {View} from 'react-native';
import {Circle, Defs, Line, LinearGradient, Path, Stop} from 'react-native-svg';
import {
  ChartChip,
  ChartFrame,
  ChartLayer,
  createLinePath,
  GhostTrace,
  NoteChips,
  type ShotChartProps,
  ShotTrace,
} from '@/components/Chart';
import {computeExtents} from '@/features/shot';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import {formatDistance, formatHeight, formatWholeAngle} from '@/utils/format';
import {findMinimum} from '@/utils/math';
import {computeChipLayout} from './chipLayout';
import {createSideScales} from './scales';
import {SideGrid} from './SideGrid';
import {styles} from './styles';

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
  const points = result.points.map(toScreenPoint);
  const apexPoint = findMinimum(points, point => point.y);
  const landingPoint = toScreenPoint(result.landingPoint);
  const chipLayout = computeChipLayout(
    apexPoint,
    landingPoint,
    size,
    notes.length,
  );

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
        <Path d={createLinePath(points)} fill="url(#arcFill)" />
        <Line
          x1={apexPoint.x}
          x2={apexPoint.x}
          y1={apexPoint.y}
          y2={landingPoint.y}
          stroke={colors.targetLine}
          strokeDasharray="2 4"
        />
        {ghost && (
          <GhostTrace points={ghost.result.points.map(toScreenPoint)} />
        )}
        <ShotTrace points={points} />
        <Circle cx={apexPoint.x} cy={apexPoint.y} r={3} fill={colors.text} />
      </ChartLayer>
      <View style={[styles.valueChips, chipLayout.apex]}>
        <ChartChip text={translate('charts.apex', {height: apex})} />
      </View>
      <View style={[styles.valueChips, chipLayout.landing]}>
        <ChartChip text={translate('charts.carry', {distance: carry})} />
        <ChartChip text={translate('charts.descent', {angle: descent})} />
      </View>
      <View style={[styles.notes, chipLayout.notes]}>
        <NoteChips notes={notes} />
      </View>
    </ChartFrame>
  );
}
