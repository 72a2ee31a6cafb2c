import {Keyboard, Platform} from 'react-native';
import type {KeyboardObserver} from './types';

// Android emits only the "Did" events.
const SHOW_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export const keyboard: KeyboardObserver = {
  subscribeToHeight(listener) {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event =>
        listener(event.endCoordinates.height),
      ),
      Keyboard.addListener(HIDE_EVENT, () => listener(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
