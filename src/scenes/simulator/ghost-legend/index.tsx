import Svg, {Line} from 'react-native-svg';
import {MemoView} from '@/components/MemoView';
import {RichText} from '@/components/RichText';
import {Text} from '@/components/Text';
import {describeDifference, describeClubAndLabel} from '@/features/shot';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import type {Units} from '@/types/settings';
import type {Shot} from '@/types/shot';
import {styles} from './styles';

const DASH_SAMPLE = (
  <Svg width={16} height={2}>
    <Line
      x2={16}
      y1={1}
      y2={1}
      stroke={colors.ghost}
      strokeWidth={2}
      strokeDasharray="4 2"
    />
  </Svg>
);

interface GhostLegendProps {
  shot: Shot;
  ghost: Shot | null;
  units: Units;
  /** Shown when ghost is null. */
  placeholder?: string;
  /** Always puts the difference on a second line, instead of only when it does not fit. */
  isStacked?: boolean;
}

/** "Ghost: Fade", or "Ghost: Driver Fade" beside a shot with another club. */
function describeGhost(ghost: Shot, shot: Shot): string {
  const label =
    ghost.inputs.clubId === shot.inputs.clubId
      ? ghost.result.label
      : describeClubAndLabel(ghost.inputs);
  return translate('simulator.legend.ghost', {label});
}

export function GhostLegend({
  shot,
  ghost,
  units,
  placeholder,
  isStacked = false,
}: GhostLegendProps) {
  const differenceParts = ghost
    ? describeDifference(shot.result, ghost.result, units)
    : [];

  return (
    <MemoView style={styles.legend}>
      {DASH_SAMPLE}
      <MemoView
        accessible
        style={isStacked ? styles.stackedTexts : styles.texts}>
        <Text variant="caption" style={styles.text} color="ghost">
          {ghost ? describeGhost(ghost, shot) : placeholder}
        </Text>
        {differenceParts.length > 0 && (
          <MemoView style={styles.difference}>
            <Text variant="caption" style={styles.text}>
              {translate('simulator.legend.differencePrefix')}
            </Text>
            <RichText
              variant="caption"
              style={styles.text}
              parts={differenceParts}
            />
          </MemoView>
        )}
      </MemoView>
    </MemoView>
  );
}
