import {View} from 'react-native';
import {Panel} from '@/components/Panel';
import {RichText} from '@/components/RichText';
import {Stat} from '@/components/Stat';
import {Text} from '@/components/Text';
import {describeCause} from '@/features/shot';
import {translate} from '@/i18n';
import {type TextVariant, typography} from '@/theme';
import type {Units} from '@/types/settings';
import type {Shot} from '@/types/shot';
import {
  formatDirection,
  formatDistance,
  formatHeight,
  formatOffset,
  formatSideSpin,
  formatWholeAngle,
} from '@/utils/format';
import {getResultCardLayout} from './layout';
import {styles} from './styles';

interface ResultCardProps {
  shot: Shot;
  units: Units;
  /** The card's width divided by fontScale. */
  textWidth: number;
  fontScale: number;
}

export function ResultCard({
  shot: {inputs, result},
  units,
  textWidth,
  fontScale,
}: ResultCardProps) {
  const layout = getResultCardLayout(textWidth);
  const cause = describeCause(inputs);
  const details = [
    {name: 'apex', value: formatHeight(result.apexM, units)},
    {name: 'descent', value: formatWholeAngle(result.descentDeg)},
    {name: 'start', value: formatDirection(result.startDirDeg)},
    {name: 'spinAxis', value: formatDirection(result.spinAxisDeg)},
    {name: 'sideSpin', value: formatSideSpin(result.sideSpinRpm)},
  ] as const;

  const reserveLines = (variant: TextVariant, lineCount: number) => ({
    variant,
    numberOfLines: lineCount,
    style: {minHeight: lineCount * typography[variant].lineHeight * fontScale},
  });

  return (
    <Panel style={styles.card}>
      <View style={styles.headline}>
        <Text
          testID="shot-label"
          role="heading"
          variant={layout.labelVariant}
          numberOfLines={1}
          style={layout.isStacked ? styles.stackedLabel : styles.label}>
          {result.label}
        </Text>
        <Stat
          name={translate('shot.stats.carry')}
          value={formatDistance(result.carryM, units)}
          variant="title"
          style={layout.isStacked ? styles.stackedStat : styles.carry}
        />
        <Stat
          name={translate('shot.stats.offline')}
          value={formatOffset(result.lateralM, units)}
          variant="title"
          style={layout.isStacked ? styles.stackedStat : styles.offline}
        />
      </View>
      <Text
        {...reserveLines(layout.faceToPathVariant, layout.faceToPathLineCount)}>
        {cause.faceToPath}
      </Text>
      <RichText
        {...reserveLines(layout.toTargetVariant, layout.toTargetLineCount)}
        color="textMuted"
        parts={cause.toTarget}
      />
      <View style={styles.details}>
        {details.map(({name, value}) => (
          <Stat
            key={name}
            name={translate(`shot.stats.${name}`)}
            value={value}
            variant={layout.statVariant}
            style={layout.isStacked ? styles.stackedStat : styles[name]}
          />
        ))}
      </View>
    </Panel>
  );
}
