import {Dialog} from '@/components/Dialog';
import {NameDialog} from '@/components/NameDialog';
import {Text} from '@/components/Text';
import {describeClubAndLabel} from '@/features/shot';
import {translate} from '@/i18n';
import type {DialogRequest} from '../types';
import {useDialogViewModel} from './useDialogViewModel';

interface HistoryDialogProps {
  request: DialogRequest | null;
  onClose: () => void;
}

export function HistoryDialog({request, onClose}: HistoryDialogProps) {
  const {getInitialName, onRename, onDelete, onClear} =
    useDialogViewModel(onClose);

  switch (request?.kind) {
    case 'rename':
      return (
        <NameDialog
          title={translate('history.renameDialog.title')}
          initialName={getInitialName(request.shot)}
          defaultName={describeClubAndLabel(request.shot.inputs)}
          onSubmit={typedName => onRename(request.shot, typedName)}
          onCancel={onClose}
        />
      );
    case 'delete':
      return (
        <Dialog
          title={translate('history.deleteDialog.title')}
          confirmLabel={translate('history.delete')}
          onConfirm={() => onDelete(request.shot)}
          onCancel={onClose}>
          <Text variant="subheading">{request.shot.name}</Text>
          <Text variant="body" color="textSecondary">
            {translate('history.deleteDialog.message')}
          </Text>
        </Dialog>
      );
    case 'clear':
      return (
        <Dialog
          title={translate('history.clearDialog.title')}
          confirmLabel={translate('history.clearAll')}
          onConfirm={onClear}
          onCancel={onClose}>
          <Text variant="body" color="textSecondary">
            {translate('history.clearDialog.message')}
          </Text>
        </Dialog>
      );
    default:
      return null;
  }
}
