import {LabeledRow} from '@/components/LabeledRow';
import {Panel} from '@/components/Panel';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Switch} from '@/components/Switch';
import {HANDEDNESS_OPTIONS, UNIT_OPTIONS} from '@/constants/settings';
import {translate} from '@/i18n';
import {sizes} from '@/theme';
import {styles} from './styles';
import type {SettingsPanelProps} from './types';

const SEGMENTS_WIDTH = 170;

export function DisplaySettings({settings, onChange}: SettingsPanelProps) {
  const ghostLabel = translate('settings.ghostDefault.label');

  return (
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
        label={ghostLabel}
        caption={translate('settings.ghostDefault.caption')}
        controlWidth={sizes.switchWidth}>
        <Switch
          label={ghostLabel}
          isOn={settings.ghostDefault}
          onChange={isOn => onChange('ghostDefault', isOn)}
        />
      </LabeledRow>
    </Panel>
  );
}
