import type {PropsWithChildren} from 'react';
import {ChartFrame, ChartChips, type ShotChartProps} from '@/components/Chart';
import {MemoView} from '@/components/MemoView';
import {describeFinish} from '@/features/shot';
import {translate} from '@/i18n';
import {formatDistance, formatHeight} from '@/utils/format';
import type {RangeFraming} from './framing';
import {DistanceMarkers} from './markers';
import {styles} from './styles';

interface RangeFrameProps extends ShotChartProps, PropsWithChildren {
  framing: RangeFraming;
}

/** The description, markers and notes over a drawing of the range, which children supply in GL or SVG. */
export function RangeFrame({
  shot,
  ghost,
  units,
  size,
  notes,
  framing,
  children,
}: RangeFrameProps) {
  const {label, carryM, apexM, lateralM} = shot.result;
  const description = translate('charts.description.3d', {
    label,
    apex: formatHeight(apexM, units),
    carry: formatDistance(carryM, units),
    finish: describeFinish(lateralM, units),
  });

  return (
    <ChartFrame size={size} description={description} notes={notes}>
      {children}
      <DistanceMarkers {...framing} shot={shot} ghost={ghost} />
      <MemoView style={styles.notes}>
        <ChartChips texts={notes} />
      </MemoView>
    </ChartFrame>
  );
}
