import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {CameraOrbit} from '@/types/geometry';
import type {Settings} from '@/types/settings';
import type {HistoryState} from './history/slice';
import type {Persistence} from './persistence';
import type {SessionState} from './session/slice';

export interface RootState {
  session: SessionState;
  camera: CameraOrbit;
  history: HistoryState;
  settings: Settings;
}

export type AppStore = Store<RootState>;
export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Persistence,
  UnknownAction
>;

export type WriteOutcome = 'stored' | 'storageUnavailable' | 'historyFull';
