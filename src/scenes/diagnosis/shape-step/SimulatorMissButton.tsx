import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {ShotThumbnail} from '@/components/ShotThumbnail';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {describeClubAndLabel} from '@/features/shot';
import {translate} from '@/i18n';
import type {Units} from '@/types/settings';
import type {Shot} from '@/types/shot';
import {formatFinish} from '../formatFinish';
import {styles} from './styles';

interface SimulatorMissButtonProps {
  miss: Shot;
  units: Units;
  onPress: () => void;
}

export function SimulatorMissButton({
  miss,
  units,
  onPress,
}: SimulatorMissButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.missButton}>
      <ShotThumbnail inputs={miss.inputs} size={36} />
      <View style={styles.missLabel}>
        <Text variant="subheading">
          {translate('diagnosis.shape.shortcut')}
        </Text>
        <Text variant="caption" color="textMuted">
          {translate('diagnosis.shape.shortcutDetails', {
            name: describeClubAndLabel(miss.inputs),
            finish: formatFinish(miss.result.lateralM, units),
          })}
        </Text>
      </View>
      <Icon name="chevron-right" color="tracer" />
    </Touchable>
  );
}
