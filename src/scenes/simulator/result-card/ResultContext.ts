import {createContext, useContext} from 'react';
import type {Units} from '@/types/settings';
import type {Shot} from '@/types/shot';

export interface DisplayedResult {
  shot: Shot;
  units: Units;
}

export const ResultContext = createContext<DisplayedResult | null>(null);

export function useDisplayedResult(): DisplayedResult {
  const displayedResult = useContext(ResultContext);
  if (displayedResult === null) {
    throw new Error('useDisplayedResult requires a ResultContext ancestor');
  }
  return displayedResult;
}
