import {useEffect, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

export function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    // Without queue, VoiceOver drops the text when the focus moves at the same time.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(
      isInitiallyEnabled => isInitiallyEnabled && setIsEnabled(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
