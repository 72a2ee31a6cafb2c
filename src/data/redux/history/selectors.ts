import {MAX_SAVED_SHOT_COUNT} from '@/constants/history';
import type {RootState} from '../types';

export const selectSavedShots = (state: RootState) => state.history.shots;
export const selectHasHistoryReadFailed = (state: RootState) =>
  state.history.hasReadFailed;
export const selectIsHistoryFull = (state: RootState) =>
  state.history.shots.length >= MAX_SAVED_SHOT_COUNT;
