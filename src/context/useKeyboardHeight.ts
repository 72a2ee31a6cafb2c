import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from './ServicesContext';

/** The height that the keyboard covers from the bottom of the screen, or 0. */
export function useKeyboardHeight(): number {
  const {keyboard} = useServices();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useEffect(() => keyboard.subscribeToHeight(setHeight), [keyboard]);

  // Android excludes the navigation bar from the reported height.
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}
