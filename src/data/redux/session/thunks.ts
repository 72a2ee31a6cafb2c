import {createClubInputs} from '@/features/shot';
import type {ClubId} from '@/types/shot';
import {selectSettings} from '../settings/selectors';
import type {AppThunk} from '../types';
import {selectClubId, selectInputs} from './selectors';
import {replaceInputs, startSession} from './slice';

/** Loads the preset of clubId and keeps faceDeg, pathDeg and handedness. */
export function changeClub(clubId: ClubId): AppThunk {
  return (dispatch, getState) => {
    const {faceDeg, pathDeg, handedness} = selectInputs(getState());
    const {driverClubSpeedMph} = selectSettings(getState());
    dispatch(
      replaceInputs({
        ...createClubInputs(clubId, handedness, driverClubSpeedMph),
        faceDeg,
        pathDeg,
      }),
    );
  };
}

/** Reloads the current club's preset with the handedness from the settings. */
export function resetShot(): AppThunk {
  return (dispatch, getState) => {
    const {handedness, driverClubSpeedMph} = selectSettings(getState());
    dispatch(
      replaceInputs(
        createClubInputs(
          selectClubId(getState()),
          handedness,
          driverClubSpeedMph,
        ),
      ),
    );
  };
}

/** Starts a new session from the settings, as at launch. */
export function restartSession(): AppThunk {
  return (dispatch, getState) => {
    dispatch(startSession(selectSettings(getState())));
  };
}
