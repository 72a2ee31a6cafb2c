import {useState} from 'react';
import {useReportWriteFailure} from '@/context/useReportWriteFailure';
import {clearHistory, deleteShot, renameShot} from '@/data/redux/history';
import {useAppDispatch} from '@/data/redux/hooks';
import type {AppThunk, WriteOutcome} from '@/data/redux/types';
import type {SavedShot} from '@/types/savedShot';

export function useDialogViewModel(onClose: () => void) {
  const dispatch = useAppDispatch();
  const reportWriteFailure = useReportWriteFailure();
  // The next rename of the same shot starts with this name.
  const [failedRename, setFailedRename] = useState<Pick<
    SavedShot,
    'id' | 'name'
  > | null>(null);

  async function runChange(change: AppThunk<Promise<WriteOutcome>>) {
    onClose();
    const outcome = await dispatch(change);
    reportWriteFailure(outcome);
    return outcome;
  }

  return {
    getInitialName: (shot: SavedShot) =>
      failedRename?.id === shot.id ? failedRename.name : shot.name,
    onRename: async ({id}: SavedShot, typedName: string) => {
      const outcome = await runChange(renameShot(id, typedName));
      setFailedRename(outcome === 'stored' ? null : {id, name: typedName});
    },
    onDelete: ({id}: SavedShot) => runChange(deleteShot(id)),
    onClear: () => runChange(clearHistory()),
  };
}
