import {useAppSelector} from '@/data/redux/hooks';
import {selectHasComputeFailed, selectIsGhostOn} from '@/data/redux/session';
import {translate} from '@/i18n';
import {useChartData} from '../useChartData';

export function useChartPanelViewModel() {
  const chartData = useChartData();
  const hasComputeFailed = useAppSelector(selectHasComputeFailed);

  return {
    ...chartData,
    notes: hasComputeFailed
      ? [translate('simulator.note.computeFailed')]
      : chartData.notes,
    isGhostOn: useAppSelector(selectIsGhostOn),
  };
}
