import {memo} from 'react';
import {Line, Path, Rect} from 'react-native-svg';
import {FAIRWAY_WIDTH_M} from '@/constants/fairway';
import {DISTANCE_UNITS} from '@/constants/units';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import type {Size} from '@/types/geometry';
import type {Units} from '@/types/settings';
import {appendSide} from '@/utils/format';
import {AxisLabels, ChartLayer, createGridPath, getTicks} from '../Chart';
import {createTopDownScales, type GroundExtents, MARGIN} from './scales';

const MIN_DOWNRANGE_TICK_SPACING = 26;
const MAX_DOWNRANGE_TICK_COUNT = 9;
const MIN_LATERAL_TICK_SPACING = 44;
/** A label above this y would be clipped by the panel's rounded corner. */
const MIN_LABEL_Y = 14;
/** In the displayed distance unit. */
const STRIPE_LENGTH = 25;

const MemoLine = memo(Line);
const ROUGH = <Rect width="100%" height="100%" fill={colors.rough} />;

interface TopDownGridProps extends GroundExtents {
  size: Size;
  units: Units;
}

export const TopDownGrid = memo(function TopDownGridView({
  size,
  units,
  ...extents
}: TopDownGridProps) {
  const {lateralScale, downrangeScale} = createTopDownScales(extents, size);
  const unit = DISTANCE_UNITS[units];
  const targetLine = {
    x1: lateralScale(0),
    x2: lateralScale(0),
    y1: downrangeScale(0),
    y2: 0,
  };
  const fairwayWidth = lateralScale(FAIRWAY_WIDTH_M) - lateralScale(0);
  const stripeHeight =
    downrangeScale(0) - downrangeScale(STRIPE_LENGTH * unit.sizeM);

  const downrangeTicks = getTicks(
    downrangeScale,
    downrangeScale.invert(MIN_LABEL_Y),
    unit,
    Math.max(
      MIN_DOWNRANGE_TICK_SPACING,
      size.height / MAX_DOWNRANGE_TICK_COUNT,
    ),
  ).map(({value, valueM}) => ({
    label: String(value),
    position: downrangeScale(valueM),
  }));
  const lateralTicks = getTicks(
    lateralScale,
    extents.lateralM,
    unit,
    MIN_LATERAL_TICK_SPACING,
  ).flatMap(({value, valueM}) =>
    [-1, 1].map(sign => ({
      label: appendSide(String(value), sign),
      position: lateralScale(sign * valueM),
    })),
  );
  const unitTick = {
    label: translate(`units.${unit.name}`),
    position: lateralScale(0),
  };

  return (
    <>
      <ChartLayer size={size}>
        {ROUGH}
        <MemoLine
          {...targetLine}
          stroke={colors.fairway}
          strokeWidth={fairwayWidth}
        />
        <Line
          {...targetLine}
          stroke={colors.fairwayStripe}
          strokeWidth={fairwayWidth}
          strokeDasharray={[stripeHeight, stripeHeight]}
        />
        <Path
          d={createGridPath(downrangeTicks, MARGIN.side, size.width)}
          stroke={colors.gridLine}
        />
        <MemoLine {...targetLine} stroke={colors.targetLine} />
      </ChartLayer>
      <AxisLabels axis="left" ticks={downrangeTicks} />
      <AxisLabels axis="bottom" ticks={[unitTick, ...lateralTicks]} />
    </>
  );
});
