import type {Settings} from '@/types/settings';
import type {AppThunk, WriteOutcome} from '../types';
import {updateSettings} from './slice';

/** A change whose write fails is not rolled back: it holds until the app closes. */
export function saveSettings(
  changes: Partial<Settings>,
): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, _getState, persistence) => {
    dispatch(updateSettings(changes));
    return (await persistence.writeSettings())
      ? 'stored'
      : 'storageUnavailable';
  };
}
