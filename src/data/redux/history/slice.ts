import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SavedShot} from '@/types/savedShot';

export interface HistoryState {
  /** Newest first. */
  shots: SavedShot[];
  hasReadFailed: boolean;
}

const initialState: HistoryState = {shots: [], hasReadFailed: false};

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setSavedShots(state, action: PayloadAction<SavedShot[]>) {
      state.shots = action.payload;
    },
    markHistoryUnreadable(state) {
      state.hasReadFailed = true;
    },
  },
});

export const {setSavedShots, markHistoryUnreadable} = historySlice.actions;
export const historyReducer = historySlice.reducer;
