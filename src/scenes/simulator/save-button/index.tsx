import type {StyleProp, ViewStyle} from 'react-native';
import {IconButton} from '@/components/IconButton';
import {NameDialog} from '@/components/NameDialog';
import {translate} from '@/i18n';
import {useSaveViewModel} from './useSaveViewModel';

interface SaveButtonProps {
  style: StyleProp<ViewStyle>;
}

export function SaveButton({style}: SaveButtonProps) {
  const {dialogNames, onOpenDialog, onCloseDialog, onSave} = useSaveViewModel();
  return (
    <>
      <IconButton
        icon="bookmark-outline"
        label={translate('common.save')}
        labelColor="text"
        onPress={onOpenDialog}
        style={style}
      />
      {dialogNames && (
        <NameDialog
          {...dialogNames}
          title={translate('history.saveDialog.title')}
          onSubmit={onSave}
          onCancel={onCloseDialog}
        />
      )}
    </>
  );
}
