import {memo, type RefObject} from 'react';
import {Pressable, type TextInput} from 'react-native';
import {useIsScreenReaderEnabled} from '@/utils/accessibility';
import {styles} from './styles';

interface FocusOverlayProps {
  textInputRef: RefObject<TextInput | null>;
}

/** Takes the touches of an idle field: on Android, a centered TextInput consumes a scroll that starts on it. */
export const FocusOverlay = memo(function FocusOverlayView({
  textInputRef,
}: FocusOverlayProps) {
  // The overlay would hide the field from TalkBack's explore-by-touch.
  if (useIsScreenReaderEnabled()) {
    return null;
  }
  return (
    <Pressable
      accessible={false}
      onPress={() => textInputRef.current?.focus()}
      style={styles.focusOverlay}
    />
  );
});
