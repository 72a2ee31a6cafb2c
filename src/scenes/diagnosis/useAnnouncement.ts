import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces a step to screen readers, which get no navigation event between the steps of one screen. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
