import {MAX_SAVED_SHOT_COUNT} from '@/constants/history';
import {createSavedShot, renameSavedShot} from '@/features/history';
import type {SavedShot} from '@/types/savedShot';
import {selectCurrentShot} from '../session';
import type {AppThunk, WriteOutcome} from '../types';
import {selectSavedShots} from './selectors';
import {setSavedShots} from './slice';

type HistoryThunk = AppThunk<Promise<WriteOutcome>>;

/** Dispatches the change, awaits its write, and rolls the change back if the write fails. */
function changeHistory(
  getNextShots: (shots: SavedShot[]) => SavedShot[],
): HistoryThunk {
  return (dispatch, getState, persistence) =>
    persistence.enqueueHistoryChange(async () => {
      const previousShots = selectSavedShots(getState());
      const nextShots = getNextShots(previousShots);
      if (
        nextShots.length > Math.max(previousShots.length, MAX_SAVED_SHOT_COUNT)
      ) {
        return 'historyFull';
      }

      dispatch(setSavedShots(nextShots));
      if (await persistence.writeHistory()) {
        return 'stored';
      }
      dispatch(setSavedShots(previousShots));
      return 'storageUnavailable';
    });
}

export function saveCurrentShot(typedName: string): HistoryThunk {
  return (dispatch, getState) => {
    const savedShot = createSavedShot(selectCurrentShot(getState()), typedName);
    return dispatch(changeHistory(shots => [savedShot, ...shots]));
  };
}

export function renameShot(id: string, typedName: string): HistoryThunk {
  return changeHistory(shots =>
    shots.map(shot =>
      shot.id === id ? renameSavedShot(shot, typedName) : shot,
    ),
  );
}

export function deleteShot(id: string): HistoryThunk {
  return changeHistory(shots => shots.filter(shot => shot.id !== id));
}

export function clearHistory(): HistoryThunk {
  return async (dispatch, _getState, persistence) => {
    const outcome = await dispatch(changeHistory(() => []));
    if (outcome === 'stored') {
      // The list is cleared either way, and the next clearHistory removes any backup that remains.
      await persistence.removeHistoryBackups().catch(() => {});
    }
    return outcome;
  };
}
