import {Header} from '@/components/Header';
import {SegmentedControl} from '@/components/SegmentedControl';
import {CHART_VIEWS} from '@/constants/settings';
import {translate} from '@/i18n';
import {styles} from './styles';
import {useHeaderViewModel} from './useHeaderViewModel';

export function SimulatorHeader() {
  const {view, onChangeView} = useHeaderViewModel();
  return (
    <Header>
      <SegmentedControl
        options={CHART_VIEWS}
        value={view}
        getLabel={option => translate(`simulator.view.${option}`)}
        onChange={onChangeView}
        style={styles.viewSwitcher}
      />
    </Header>
  );
}
