import {useMemo} from 'react';
import {View} from 'react-native';
import {ClubPicker} from '@/components/ClubPicker';
import {LabeledRow} from '@/components/LabeledRow';
import {Panel} from '@/components/Panel';
import {Stepper} from '@/components/Stepper';
import {Text} from '@/components/Text';
import {DRIVER_SPEED_RANGE} from '@/constants/settings';
import {createClubInputs, simulateShot} from '@/features/shot';
import {translate} from '@/i18n';
import {formatDistance, formatSpeed} from '@/utils/format';
import {parseNumber} from '@/utils/parseNumber';
import {styles} from './styles';
import type {SettingsPanelProps} from './types';

export function ClubSettings({
  settings: {defaultClubId, driverClubSpeedMph, handedness, units},
  onChange,
}: SettingsPanelProps) {
  const {carryM} = useMemo(
    () =>
      simulateShot(createClubInputs('driver', handedness, driverClubSpeedMph)),
    [handedness, driverClubSpeedMph],
  );
  const speedLabel = translate('settings.driverSpeed.label');

  return (
    <Panel isOnSheet style={styles.panel}>
      <View>
        <Text variant="subheading">
          {translate('settings.defaultClub.label')}
        </Text>
        <Text variant="caption" color="textMuted">
          {translate('settings.defaultClub.caption')}
        </Text>
      </View>
      <View style={styles.fullBleed}>
        <ClubPicker
          clubId={defaultClubId}
          onChange={clubId => onChange('defaultClubId', clubId)}
        />
      </View>
      <LabeledRow
        label={speedLabel}
        caption={translate('settings.driverSpeed.carry', {
          distance: formatDistance(carryM, units),
        })}
        controlWidth={160}>
        <Stepper
          label={speedLabel}
          value={driverClubSpeedMph}
          range={DRIVER_SPEED_RANGE}
          formatValue={formatSpeed}
          parseText={text => parseNumber(text, 'mph')}
          onChange={speedMph => onChange('driverClubSpeedMph', speedMph)}
        />
      </LabeledRow>
      <Text variant="caption" color="textMuted">
        {translate('settings.driverSpeed.effect')}
      </Text>
    </Panel>
  );
}
