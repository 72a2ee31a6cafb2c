import type {WriteOutcome} from '@/data/redux/types';
import {getHistoryFullMessage} from '@/features/history';
import {translate} from '@/i18n';
import {useShowToast} from './ToastContext';

/** Returns a function that shows the error toast for an outcome other than 'stored'. */
export function useReportWriteFailure() {
  const showToast = useShowToast();

  return (outcome: WriteOutcome) => {
    if (outcome === 'storageUnavailable') {
      showToast({
        kind: 'error',
        message: translate('common.storageUnavailable'),
      });
    } else if (outcome === 'historyFull') {
      showToast({kind: 'error', message: getHistoryFullMessage()});
    }
  };
}
