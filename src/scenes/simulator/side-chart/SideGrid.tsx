import {memo} from 'react';
import {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {
  AxisLabels,
  ChartLayer,
  createGridPath,
  getTicks,
} from '@/components/Chart';
import {DISTANCE_UNITS, HEIGHT_UNITS} from '@/constants/units';
import {translate} from '@/i18n';
import {colors, spacing} from '@/theme';
import type {Size} from '@/types/geometry';
import type {Units} from '@/types/settings';
import {createSideScales, MARGIN, type SideExtents} from './scales';

const MIN_HEIGHT_TICK_SPACING = 22;
const MAX_HEIGHT_TICK_COUNT = 7;
const MIN_DISTANCE_TICK_SPACING = 40;

const MemoRect = memo(Rect);
const SKY = (
  <>
    <Defs>
      <LinearGradient id="sideSky" x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={colors.skyTop} />
        <Stop offset={1} stopColor={colors.skyBottom} />
      </LinearGradient>
    </Defs>
    <Rect width="100%" height="100%" fill="url(#sideSky)" />
  </>
);

interface SideGridProps extends SideExtents {
  size: Size;
  units: Units;
}

export const SideGrid = memo(function SideGridView({
  size,
  units,
  ...extents
}: SideGridProps) {
  const {distanceScale, heightScale} = createSideScales(extents, size);
  const distanceUnit = DISTANCE_UNITS[units];
  const heightUnit = HEIGHT_UNITS[units];
  const heightUnitText = translate(`units.${heightUnit.name}`);
  const maxLabeledDistanceM = distanceScale.invert(size.width - spacing.lg);

  const heightTicks = getTicks(
    heightScale,
    extents.heightM,
    heightUnit,
    Math.max(MIN_HEIGHT_TICK_SPACING, size.height / MAX_HEIGHT_TICK_COUNT),
  ).map(({value, valueM}) => ({
    label: `${value} ${heightUnitText}`,
    position: heightScale(valueM),
  }));
  const distanceTicks = getTicks(
    distanceScale,
    maxLabeledDistanceM,
    distanceUnit,
    MIN_DISTANCE_TICK_SPACING,
  ).map(({value, valueM}) => ({
    label: String(value),
    position: distanceScale(valueM),
  }));
  const unitTick = {
    label: translate(`units.${distanceUnit.name}`),
    position: distanceScale(0),
  };

  return (
    <>
      <ChartLayer size={size}>
        {SKY}
        <MemoRect
          y={heightScale(0)}
          width={size.width}
          height={MARGIN.bottom}
          fill={colors.fairway}
        />
        <Path
          d={createGridPath(heightTicks, MARGIN.left + spacing.xs, size.width)}
          stroke={colors.gridLine}
        />
      </ChartLayer>
      <AxisLabels axis="left" ticks={heightTicks} />
      <AxisLabels axis="bottom" ticks={[unitTick, ...distanceTicks]} />
    </>
  );
});
