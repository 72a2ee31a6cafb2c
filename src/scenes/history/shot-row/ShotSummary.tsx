import {View} from 'react-native';
import {Panel} from '@/components/Panel';
import {Quantity} from '@/components/Quantity';
import {RichText} from '@/components/RichText';
import {ShotThumbnail} from '@/components/ShotThumbnail';
import {Text} from '@/components/Text';
import {describeAngles} from '@/features/shot';
import {translate} from '@/i18n';
import {sizes} from '@/theme';
import type {SavedShot} from '@/types/savedShot';
import type {Units} from '@/types/settings';
import {formatDistance} from '@/utils/format';
import {formatRelativeDate} from '@/utils/formatDate';
import {styles} from './styles';

interface ShotSummaryProps {
  shot: SavedShot;
  units: Units;
  todayMs: number;
}

export function ShotSummary({
  shot: {name, inputs, label, carryM, createdAt},
  units,
  todayMs,
}: ShotSummaryProps) {
  const carry = formatDistance(carryM, units);
  return (
    <Panel style={styles.summary}>
      <ShotThumbnail inputs={inputs} size={sizes.thumbnail} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text variant="subheading" style={styles.name}>
            {name}
          </Text>
          <Quantity
            aria-label={translate('charts.carry', {distance: carry})}
            variant="title"
            value={carry}
          />
        </View>
        <View style={styles.line}>
          <Text variant="footnote">
            {translate('history.summary', {
              club: translate(`clubs.${inputs.clubId}`),
              label,
            })}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatRelativeDate(new Date(createdAt), todayMs)}
          </Text>
        </View>
        <View style={styles.line}>
          <RichText variant="label" parts={describeAngles(inputs)} />
          {inputs.handedness === 'left' && (
            <Text variant="caption" color="textSecondary">
              {translate('common.handedness.left')}
            </Text>
          )}
        </View>
      </View>
    </Panel>
  );
}
