import {useMemo} from 'react';
import {Path} from 'react-native-svg';
import {
  ChartChip,
  ChartFrame,
  createLinePath,
  createTrace,
  GhostTrace,
  ChartChips,
  type ShotChartProps,
} from '@/components/Chart';
import {createTopDownScales, TopDownPlot} from '@/components/TopDownPlot';
import {
  computeDispersion,
  computeExtents,
  describeFinish,
} from '@/features/shot';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import type {Units} from '@/types/settings';
import {formatDistance, formatOffset, roundDistance} from '@/utils/format';
import {ChipColumn} from './ChipColumn';
import {DispersionCaption} from './DispersionCaption';

function describeCurve(curveM: number, units: Units): string {
  return roundDistance(curveM, units) === 0
    ? translate('charts.noCurve')
    : translate('charts.curve', {offset: formatOffset(curveM, units)});
}

export function TopDownChart({
  shot,
  ghost,
  units,
  size,
  notes,
}: ShotChartProps) {
  const {result} = shot;
  const dispersion = useMemo(() => computeDispersion(shot), [shot]);
  const extents = computeExtents(shot, ghost, dispersion);
  const {toScreenPoint} = createTopDownScales(extents, size);
  // The chips use the corners farthest from the landing dot.
  const isLandingFar = result.landingPoint.x > extents.downrangeM / 3;
  const curveText = describeCurve(result.curveM, units);
  const description = translate('charts.description.top', {
    label: result.label,
    carry: formatDistance(result.carryM, units),
    finish: describeFinish(result.lateralM, units),
  });

  return (
    <ChartFrame
      size={size}
      description={description}
      notes={[curveText, ...notes]}>
      <TopDownPlot track={result} extents={extents} size={size} units={units}>
        <Path
          testID="dispersion"
          d={`${createLinePath(dispersion.map(toScreenPoint))}Z`}
          fill={colors.dispersionFill}
          stroke={colors.dispersionOutline}
        />
        {ghost && (
          <GhostTrace
            {...createTrace(ghost.result.points.map(toScreenPoint))}
          />
        )}
      </TopDownPlot>
      <ChipColumn side="left" isBottomUp={isLandingFar}>
        <DispersionCaption chartSize={size} />
        {result.lateralM > 0 && <ChartChips texts={notes} />}
      </ChipColumn>
      <ChipColumn side="right" isBottomUp={isLandingFar}>
        <ChartChip text={curveText} />
        {result.lateralM <= 0 && <ChartChips texts={notes} />}
      </ChipColumn>
    </ChartFrame>
  );
}
