import {FormScrollView} from '@/components/FormScrollView';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {ToastHost} from '@/context/ToastContext';
import {translate} from '@/i18n';
import {AboutModel} from './about-model';
import {ClubSettings} from './ClubSettings';
import {DisplaySettings} from './DisplaySettings';
import {styles} from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';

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
        <DisplaySettings settings={settings} onChange={onChange} />
        <ClubSettings settings={settings} onChange={onChange} />
        <AboutModel handedness={settings.handedness} />
        <Text variant="caption" color="textMuted" style={styles.privacy}>
          {translate('settings.privacy')}
        </Text>
      </FormScrollView>
      <ToastHost />
    </Sheet>
  );
}
