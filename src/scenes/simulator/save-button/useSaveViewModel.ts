import {useState} from 'react';
import {useShowToast} from '@/context/ToastContext';
import {useReportWriteFailure} from '@/context/useReportWriteFailure';
import {saveCurrentShot} from '@/data/redux/history';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {selectCurrentShot} from '@/data/redux/session';
import {describeClubAndLabel} from '@/features/shot';
import {translate} from '@/i18n';

export function useSaveViewModel() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const reportWriteFailure = useReportWriteFailure();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The name of a failed save; the next dialog starts with it.
  const [unsavedName, setUnsavedName] = useState<string | null>(null);
  const defaultName = useAppSelector(state =>
    isDialogOpen ? describeClubAndLabel(selectCurrentShot(state).inputs) : null,
  );

  return {
    dialogNames:
      defaultName === null
        ? null
        : {defaultName, initialName: unsavedName ?? defaultName},
    onOpenDialog: () => setIsDialogOpen(true),
    onCloseDialog: () => {
      setIsDialogOpen(false);
      setUnsavedName(null);
    },
    onSave: async (typedName: string) => {
      setIsDialogOpen(false);
      const outcome = await dispatch(saveCurrentShot(typedName));
      setUnsavedName(
        outcome === 'stored' || typedName === defaultName ? null : typedName,
      );
      if (outcome === 'stored') {
        showToast({kind: 'success', message: translate('history.saved')});
      } else {
        reportWriteFailure(outcome);
      }
    },
  };
}
