import {memo} from 'react';
import {View} from 'react-native';
import {Panel} from '@/components/Panel';
import {translate} from '@/i18n';
import {type TextVariant, typography} from '@/theme';
import {Stat} from '../Stat';
import {getResultCardLayout, STAT_WIDTHS, type StatName} from './layout';
import {type DisplayedResult, ResultContext} from './ResultContext';
import {styles} from './styles';
import {FaceToPathText, LabelText, StatText, ToTargetText} from './texts';

const HEADLINE_STATS: StatName[] = ['carry', 'offline'];
const DETAIL_STATS: StatName[] = [
  'apex',
  'descent',
  'start',
  'spinAxis',
  'sideSpin',
];

interface CardFrameProps {
  /** The card's width divided by fontScale. */
  textWidth: number;
  fontScale: number;
}

const CardFrame = memo(function CardFrameView({
  textWidth,
  fontScale,
}: CardFrameProps) {
  const layout = getResultCardLayout(textWidth);

  const renderStat = (name: StatName, variant: TextVariant) => (
    <Stat
      key={name}
      name={translate(`shot.stats.${name}`)}
      style={
        layout.isStacked
          ? styles.stackedStat
          : {minWidth: STAT_WIDTHS[name] * fontScale}
      }>
      <StatText name={name} variant={variant} />
    </Stat>
  );

  const getFixedLineProps = (variant: TextVariant, lineCount: number) => ({
    variant,
    numberOfLines: lineCount,
    style: {minHeight: lineCount * typography[variant].lineHeight * fontScale},
  });

  return (
    <Panel style={styles.card}>
      <View style={styles.headline}>
        <LabelText
          variant={layout.labelVariant}
          style={layout.isStacked ? styles.stackedLabel : styles.label}
        />
        {HEADLINE_STATS.map(name => renderStat(name, 'title'))}
      </View>
      <FaceToPathText
        {...getFixedLineProps(
          layout.faceToPathVariant,
          layout.faceToPathLineCount,
        )}
      />
      <ToTargetText
        {...getFixedLineProps(layout.toTargetVariant, layout.toTargetLineCount)}
      />
      <View style={styles.details}>
        {DETAIL_STATS.map(name => renderStat(name, layout.statVariant))}
      </View>
    </Panel>
  );
});

/** The texts read the shot from a context, so a drag re-renders them and not the views around them. */
export function ResultCard({
  shot,
  units,
  ...frameProps
}: DisplayedResult & CardFrameProps) {
  return (
    <ResultContext value={{shot, units}}>
      <CardFrame {...frameProps} />
    </ResultContext>
  );
}
