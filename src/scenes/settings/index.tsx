import {View} from 'react-native';
import {ClubPicker} from '@/components/ClubPicker';
import {FormScrollView} from '@/components/FormScrollView';
import {LabeledRow} from '@/components/LabeledRow';
import {Panel} from '@/components/Panel';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Sheet} from '@/components/Sheet';
import {Switch} from '@/components/Switch';
import {Text} from '@/components/Text';
import {HANDEDNESS_OPTIONS, UNIT_OPTIONS} from '@/constants/settings';
import {ToastHost} from '@/context/ToastContext';
import {translate} from '@/i18n';
import {sizes} from '@/theme';
import {AboutModel} from './about-model';
import {styles} from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';

const SEGMENTS_WIDTH = 170;

export function SettingsScene() {
  const {settings, keyboardHeight, onChange, onClose} = useSettingsViewModel();

  return (
    <Sheet
      title={translate('settings.title')}
      closeLabel={translate('settings.done')}
      onClose={onClose}>
      <FormScrollView
        keyboardHeight={keyboardHeight}
        contentStyle={styles.content}>
        <Panel isOnSheet style={styles.panel}>
          <LabeledRow
            label={translate('settings.handedness.label')}
            controlWidth={SEGMENTS_WIDTH}>
            <SegmentedControl
              options={HANDEDNESS_OPTIONS}
              value={settings.handedness}
              getLabel={option => translate(`settings.handedness.${option}`)}
              onChange={handedness => onChange('handedness', handedness)}
              style={styles.segments}
            />
          </LabeledRow>
          <LabeledRow
            label={translate('settings.units.label')}
            controlWidth={SEGMENTS_WIDTH}>
            <SegmentedControl
              options={UNIT_OPTIONS}
              value={settings.units}
              getLabel={option => translate(`settings.units.${option}`)}
              onChange={units => onChange('units', units)}
              style={styles.segments}
            />
          </LabeledRow>
          <LabeledRow
            label={translate('settings.ghostDefault.label')}
            caption={translate('settings.ghostDefault.caption')}
            controlWidth={sizes.switchWidth}>
            <Switch
              label={translate('settings.ghostDefault.label')}
              isOn={settings.ghostDefault}
              onChange={isOn => onChange('ghostDefault', isOn)}
            />
          </LabeledRow>
        </Panel>
        <Panel isOnSheet style={styles.panel}>
          <View>
            <LabeledRow
              label={translate('settings.defaultClub.label')}
              caption={translate('settings.defaultClub.caption')}
              controlWidth={0}
            />
            <View style={styles.fullBleed}>
              <ClubPicker
                clubId={settings.defaultClubId}
                onChange={clubId => onChange('defaultClubId', clubId)}
              />
            </View>
          </View>
        </Panel>
        <AboutModel handedness={settings.handedness} />
        <Text variant="caption" color="textMuted" style={styles.privacy}>
          {translate('settings.privacy')}
        </Text>
      </FormScrollView>
      <ToastHost />
    </Sheet>
  );
}
