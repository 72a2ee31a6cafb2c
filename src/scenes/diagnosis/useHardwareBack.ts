import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Makes Android's Back call onBack instead of closing the sheet. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onBack]);
}
