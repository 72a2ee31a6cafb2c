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
import {getResultCardLayout, STAT_WIDTHS, type StatName} from './layout';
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

  const renderStat = (
    name: StatName,
    value: string,
    variant = layout.statVariant,
  ) => (
    <Stat
      name={translate(`shot.stats.${name}`)}
      value={value}
      variant={variant}
      style={
        layout.isStacked
          ? styles.stackedStat
          : {minWidth: STAT_WIDTHS[name] * fontScale}
      }
    />
  );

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
        {renderStat('carry', formatDistance(result.carryM, units), 'title')}
        {renderStat('offline', formatOffset(result.lateralM, units), 'title')}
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
        {renderStat('apex', formatHeight(result.apexM, units))}
        {renderStat('descent', formatWholeAngle(result.descentDeg))}
        {renderStat('start', formatDirection(result.startDirDeg))}
        {renderStat('spinAxis', formatDirection(result.spinAxisDeg))}
        {renderStat('sideSpin', formatSideSpin(result.sideSpinRpm))}
      </View>
    </Panel>
  );
}
