import {
  AndroidHaptics,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import {Platform} from 'react-native';
import type {Haptics} from './types';

export const haptics: Haptics = {
  playTick() {
    // On Android, selectionAsync would need the VIBRATE permission.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    // A device without haptic hardware rejects; the drag does not depend on the tick.
    feedback.catch(() => {});
  },
};
