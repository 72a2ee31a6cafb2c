import {View} from 'react-native';
import {Logo} from '@/components/Logo';
import {Panel} from '@/components/Panel';
import {Quantity} from '@/components/Quantity';
import {Text} from '@/components/Text';
import {INPUT_NAMES} from '@/constants/inputs';
import {SHARE_CARD_SIZE} from '@/constants/shareCard';
import {describeDirection} from '@/features/shot';
import {translate} from '@/i18n';
import {sizes, spacing} from '@/theme';
import type {InputName, ShotInputs} from '@/types/shot';
import {formatAngle, formatInput} from '@/utils/format';
import {formatFullDate} from '@/utils/formatDate';
import {GhostLegend} from '../ghost-legend';
import {StaticRangeView} from '../range';
import {ResultCard} from '../result-card/ResultCard';
import {SideChart} from '../side-chart';
import {Stat} from '../Stat';
import {TopDownChart} from '../top-down-chart';
import {useChartData} from '../useChartData';
import {styles} from './styles';

const CHARTS = {top: TopDownChart, side: SideChart, '3d': StaticRangeView};

const PANEL_WIDTH = SHARE_CARD_SIZE.width - 2 * spacing.md;
const CHART_SIZE = {width: PANEL_WIDTH - 2 * sizes.border, height: 290};

function describeInput(name: InputName, inputs: ShotInputs): string {
  const value = inputs[name];
  const hasDirection =
    name === 'faceDeg' || name === 'pathDeg' || name === 'attackDeg';
  return hasDirection
    ? `${formatAngle(value)} ${describeDirection(name, value)}`
    : formatInput(name, value);
}

export function ShareCardContent() {
  const {view, shot, ghost, units, notes} = useChartData();
  const Chart = CHARTS[view];
  const details = translate('share.details', {
    club: translate(`clubs.${shot.inputs.clubId}`),
    handedness: translate(`common.handedness.${shot.inputs.handedness}`),
    date: formatFullDate(new Date()),
  });

  return (
    <>
      <View style={styles.header}>
        <Logo />
        <Text variant="title" style={styles.appName}>
          {translate('common.appName')}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      <Panel>
        <Chart
          shot={shot}
          ghost={ghost}
          units={units}
          notes={notes}
          size={CHART_SIZE}
        />
        <GhostLegend
          shot={shot}
          ghost={ghost}
          units={units}
          placeholder={translate('share.noGhost')}
        />
      </Panel>
      <ResultCard
        shot={shot}
        units={units}
        textWidth={PANEL_WIDTH}
        fontScale={1}
      />
      <Panel style={styles.inputs}>
        {INPUT_NAMES.map(name => (
          <Stat
            key={name}
            name={translate(`inputs.name.${name}`)}
            style={styles.input}>
            <Quantity
              value={describeInput(name, shot.inputs)}
              variant="subheading"
            />
          </Stat>
        ))}
      </Panel>
    </>
  );
}
