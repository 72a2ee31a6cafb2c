import {useAppSelector} from '@/data/redux/hooks';
import {selectHasComputeFailed} from '@/data/redux/session';
import {translate} from '@/i18n';
import {useChartData} from '../useChartData';

export function useChartViewModel() {
  const chartData = useChartData();
  const hasComputeFailed = useAppSelector(selectHasComputeFailed);

  return {
    ...chartData,
    notes: hasComputeFailed
      ? [translate('simulator.note.computeFailed')]
      : chartData.notes,
  };
}
