import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {DEFAULT_SETTINGS} from '@/constants/settings';
import {createClubInputs, getShot, isFiniteResult} from '@/features/shot';
import type {Settings} from '@/types/settings';
import type {InputName, ShotInputs} from '@/types/shot';
import {updateSettings} from '../settings/slice';

export interface SessionState {
  /** The values in the controls. */
  inputs: ShotInputs;
  /** The latest inputs with a finite result; the charts and the result card show these. */
  validInputs: ShotInputs;
  /** validInputs at the last commit; the next commit moves them to ghostInputs. */
  committedInputs: ShotInputs;
  ghostInputs: ShotInputs | null;
  isGhostOn: boolean;
  /** While true, a commit leaves ghostInputs unchanged. */
  isGhostPinned: boolean;
  /** Counts the shots loaded from other scenes; the Simulator scrolls to the result of each. */
  loadCount: number;
}

function createSessionState(settings: Settings): SessionState {
  const inputs = createClubInputs(
    settings.defaultClubId,
    settings.handedness,
    settings.driverClubSpeedMph,
  );
  return {
    inputs,
    validInputs: inputs,
    committedInputs: inputs,
    ghostInputs: null,
    isGhostOn: settings.ghostDefault,
    isGhostPinned: false,
    loadCount: 0,
  };
}

/** Simulates inputs to validate them. getShot caches on the identity of inputs, so the selectors reuse this flight. */
function applyInputs(state: SessionState, inputs: ShotInputs): void {
  if (shallowEqual(state.inputs, inputs)) {
    return;
  }
  state.inputs = inputs;
  if (isFiniteResult(getShot(inputs).result)) {
    state.validInputs = inputs;
  }
}

function commitValidInputs(state: SessionState): void {
  if (shallowEqual(state.validInputs, state.committedInputs)) {
    return;
  }
  if (!state.isGhostPinned) {
    state.ghostInputs = state.committedInputs;
  }
  state.committedInputs = state.validInputs;
}

function loadInputs(state: SessionState, inputs: ShotInputs): void {
  state.isGhostPinned = false;
  state.loadCount += 1;
  applyInputs(state, inputs);
  commitValidInputs(state);
}

const sessionSlice = createSlice({
  name: 'session',
  initialState: createSessionState(DEFAULT_SETTINGS),
  reducers: {
    startSession: (_state, action: PayloadAction<Settings>) =>
      createSessionState(action.payload),
    setInput(state, action: PayloadAction<{name: InputName; value: number}>) {
      const {name, value} = action.payload;
      applyInputs(state, {...state.inputs, [name]: value});
    },
    commitInput: commitValidInputs,
    replaceInputs(state, action: PayloadAction<ShotInputs>) {
      applyInputs(state, action.payload);
      commitValidInputs(state);
    },
    loadShot(state, action: PayloadAction<ShotInputs>) {
      loadInputs(state, action.payload);
    },
    loadCorrection(
      state,
      action: PayloadAction<{
        correctedInputs: ShotInputs;
        missInputs: ShotInputs;
      }>,
    ) {
      loadInputs(state, action.payload.correctedInputs);
      state.ghostInputs = action.payload.missInputs;
      state.isGhostOn = true;
      state.isGhostPinned = true;
    },
    toggleGhostPin(state) {
      state.isGhostPinned = !state.isGhostPinned;
    },
    toggleGhost(state) {
      state.isGhostOn = !state.isGhostOn;
    },
  },
  extraReducers: builder =>
    builder.addCase(updateSettings, (state, {payload: {handedness}}) => {
      // A change of handedness mirrors the shot and the ghost; it is not a commit.
      if (handedness) {
        applyInputs(state, {...state.inputs, handedness});
        state.committedInputs = state.validInputs;
        state.ghostInputs &&= {...state.ghostInputs, handedness};
      }
    }),
});

export const {
  startSession,
  setInput,
  commitInput,
  replaceInputs,
  loadShot,
  loadCorrection,
  toggleGhostPin,
  toggleGhost,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
