import {createContext} from 'react';
import type {Units} from '@/types/settings';
import type {Shot} from '@/types/shot';
import {useRequiredContext} from '@/utils/useRequiredContext';

export interface DisplayedResult {
  shot: Shot;
  units: Units;
}

export const ResultContext = createContext<DisplayedResult | null>(null);

export function useDisplayedResult(): DisplayedResult {
  return useRequiredContext(ResultContext, 'ResultContext');
}
