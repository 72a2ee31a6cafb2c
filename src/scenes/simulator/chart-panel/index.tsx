import {View} from 'react-native';
import {Panel} from '@/components/Panel';
import {MaxFontScaleContext} from '@/components/Text';
import {maxFontScales} from '@/theme';
import type {Size} from '@/types/geometry';
import {GhostLegend} from '../ghost-legend';
import {RangeView} from '../range';
import {SideChart} from '../side-chart';
import {TopDownChart} from '../top-down-chart';
import {PinButton} from './PinButton';
import {styles} from './styles';
import {useChartViewModel} from './useChartViewModel';
import {useLegendViewModel} from './useLegendViewModel';

const CHARTS = {top: TopDownChart, side: SideChart, '3d': RangeView};

/** A narrower legend would alternate between one and two lines during a drag. */
const MIN_WIDTH_FOR_ONE_LINE_LEGEND = 360;

interface ChartPanelProps {
  size: Size;
}

function CurrentChart({size}: ChartPanelProps) {
  const {view, ...chartProps} = useChartViewModel();
  const Chart = CHARTS[view];
  return <Chart {...chartProps} size={size} />;
}

function CurrentLegend({size}: ChartPanelProps) {
  const legendProps = useLegendViewModel();
  return (
    <GhostLegend
      {...legendProps}
      isStacked={size.width < MIN_WIDTH_FOR_ONE_LINE_LEGEND}
    />
  );
}

export function ChartPanel({size}: ChartPanelProps) {
  return (
    <MaxFontScaleContext value={maxFontScales.pinned}>
      <Panel testID="chart-panel">
        <View collapsable={false} style={size}>
          <CurrentChart size={size} />
        </View>
        <View style={styles.legend}>
          <CurrentLegend size={size} />
        </View>
        <PinButton />
      </Panel>
    </MaxFontScaleContext>
  );
}
