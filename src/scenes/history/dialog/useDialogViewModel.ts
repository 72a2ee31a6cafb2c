import {useState} from 'react';
import {useReportWriteFailure} from '@/context/useReportWriteFailure';
import {clearHistory, deleteShot, renameShot} from '@/data/redux/history';
import {useAppDispatch} from '@/data/redux/hooks';
import type {WriteOutcome} from '@/data/redux/types';
import type {SavedShot} from '@/types/savedShot';

export function useDialogViewModel(onClose: () => void) {
  const dispatch = useAppDispatch();
  const reportWriteFailure = useReportWriteFailure();
  // The next rename of the same shot starts with this name.
  const [failedRename, setFailedRename] = useState<Pick<
    SavedShot,
    'id' | 'name'
  > | null>(null);

  function finishChange(outcome: WriteOutcome) {
    onClose();
    reportWriteFailure(outcome);
  }

  return {
    getInitialName: (shot: SavedShot) =>
      failedRename?.id === shot.id ? failedRename.name : shot.name,
    onRename: async ({id}: SavedShot, typedName: string) => {
      const outcome = await dispatch(renameShot(id, typedName));
      setFailedRename(outcome === 'stored' ? null : {id, name: typedName});
      finishChange(outcome);
    },
    onDelete: async ({id}: SavedShot) =>
      finishChange(await dispatch(deleteShot(id))),
    onClear: async () => finishChange(await dispatch(clearHistory())),
  };
}
