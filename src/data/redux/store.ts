import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {sessionReducer} from './session/slice';
import {settingsReducer} from './settings/slice';

export function createAppStore() {
  return configureStore({
    reducer: {session: sessionReducer, settings: settingsReducer},
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;
