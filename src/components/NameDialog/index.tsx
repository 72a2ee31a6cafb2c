import {useRef, useState} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_SHOT_NAME_LENGTH} from '@/constants/history';
import {translate} from '@/i18n';
import {colors, maxFontScales} from '@/theme';
import {Dialog} from '../Dialog';
import {Text} from '../Text';
import {styles} from './styles';

interface NameDialogProps {
  title: string;
  initialName: string;
  /** The placeholder: the name that a blank field stands for. */
  defaultName: string;
  /** Called at most once; the caller then unmounts the dialog. */
  onSubmit: (typedName: string) => void;
  onCancel: () => void;
}

export function NameDialog({
  title,
  initialName,
  defaultName,
  onSubmit,
  onCancel,
}: NameDialogProps) {
  const [name, setName] = useState(initialName);
  const textInputRef = useRef<TextInput>(null);
  const hasSubmittedRef = useRef(false);

  function handleSubmit() {
    if (!hasSubmittedRef.current) {
      hasSubmittedRef.current = true;
      onSubmit(name);
    }
  }

  return (
    <Dialog
      hasTextField
      title={title}
      confirmLabel={translate('common.save')}
      onConfirm={handleSubmit}
      onCancel={onCancel}
      // autoFocus would run before Android attaches the modal's window, and open no keyboard.
      onShow={() => textInputRef.current?.focus()}>
      <View style={styles.field}>
        <TextInput
          ref={textInputRef}
          aria-label={translate('history.nameField')}
          value={name}
          placeholder={defaultName}
          placeholderTextColor={colors.textMuted}
          maxLength={MAX_SHOT_NAME_LENGTH}
          keyboardAppearance="dark"
          returnKeyType="done"
          selectTextOnFocus
          selectionColor={colors.textSelection}
          maxFontSizeMultiplier={maxFontScales.content}
          onChangeText={setName}
          onSubmitEditing={handleSubmit}
          style={styles.input}
        />
        <Text variant="caption" color="textMuted">
          {`${name.length}/${MAX_SHOT_NAME_LENGTH}`}
        </Text>
      </View>
    </Dialog>
  );
}
