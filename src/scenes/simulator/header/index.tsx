import {Header} from '@/components/Header';
import {IconButton} from '@/components/IconButton';
import {SegmentedControl} from '@/components/SegmentedControl';
import {CHART_VIEWS} from '@/constants/settings';
import {translate} from '@/i18n';
import {styles} from './styles';
import {useHeaderViewModel} from './useHeaderViewModel';

export function SimulatorHeader() {
  const {view, onChangeView, onOpenSettings} = useHeaderViewModel();
  return (
    <Header>
      <SegmentedControl
        options={CHART_VIEWS}
        value={view}
        getLabel={option => translate(`simulator.view.${option}`)}
        onChange={onChangeView}
        style={styles.viewSwitcher}
      />
      <IconButton
        icon="cog-outline"
        label={translate('settings.title')}
        onPress={onOpenSettings}
      />
    </Header>
  );
}
