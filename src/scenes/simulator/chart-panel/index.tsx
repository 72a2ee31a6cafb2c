import {View} from 'react-native';
import {Panel} from '@/components/Panel';
import {MaxFontScaleContext} from '@/components/Text';
import {translate} from '@/i18n';
import type {Size} from '@/types/geometry';
import {GhostLegend} from '../ghost-legend';
import {RangeView} from '../range';
import {SideChart} from '../side-chart';
import {TopDownChart} from '../top-down-chart';
import {PinButton} from './PinButton';
import {styles} from './styles';
import {useChartPanelViewModel} from './useChartPanelViewModel';

const CHARTS = {top: TopDownChart, side: SideChart, '3d': RangeView};

interface ChartPanelProps {
  size: Size;
}

export function ChartPanel({size}: ChartPanelProps) {
  const {view, shot, ghost, units, notes, isGhostOn} = useChartPanelViewModel();
  const Chart = CHARTS[view];

  return (
    <MaxFontScaleContext value={1}>
      <Panel testID="chart-panel">
        <Chart
          shot={shot}
          ghost={ghost}
          units={units}
          notes={notes}
          size={size}
        />
        <View style={styles.legend}>
          <GhostLegend
            shot={shot}
            ghost={ghost}
            units={units}
            placeholder={translate(
              isGhostOn ? 'simulator.legend.empty' : 'simulator.legend.off',
            )}
          />
        </View>
        {ghost && <PinButton />}
      </Panel>
    </MaxFontScaleContext>
  );
}
