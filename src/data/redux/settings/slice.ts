import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS} from '@/constants/settings';
import type {Settings} from '@/types/settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {updateSettings} = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
