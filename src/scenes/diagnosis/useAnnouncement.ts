import {useEffect} from 'react';
import {announceText} from '@/utils/accessibility';

/** Announces a step to screen readers, which get no navigation event between the steps of one screen. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    announceText(text);
  }, [text]);
}
