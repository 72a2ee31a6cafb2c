import type {RootState} from '../types';

export const selectSettings = (state: RootState) => state.settings;
export const selectHandedness = (state: RootState) => state.settings.handedness;
export const selectUnits = (state: RootState) => state.settings.units;
export const selectView = (state: RootState) => state.settings.lastView;
