import {
  createSlice,
  type PayloadAction,
  prepareAutoBatched,
} from '@reduxjs/toolkit';
import type {CameraOrbit} from '@/types/geometry';
import {clamp} from '@/utils/math';
import type {RootState} from '../types';

export const DEFAULT_ORBIT: CameraOrbit = {yawDeg: 7, pitchDeg: 6, zoom: 1};

const MIN_PITCH_DEG = 0;
const MAX_PITCH_DEG = 80;
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 3;

type Rotation = Omit<CameraOrbit, 'zoom'>;

const cameraSlice = createSlice({
  name: 'camera',
  initialState: DEFAULT_ORBIT,
  reducers: {
    // Touch events can outnumber frames; auto-batched actions notify subscribers once per frame.
    rotateCamera: {
      prepare: prepareAutoBatched<Rotation>(),
      reducer(state, {payload: change}: PayloadAction<Rotation>) {
        state.yawDeg += change.yawDeg;
        state.pitchDeg = clamp(
          state.pitchDeg + change.pitchDeg,
          MIN_PITCH_DEG,
          MAX_PITCH_DEG,
        );
      },
    },
    zoomCamera: {
      prepare: prepareAutoBatched<number>(),
      reducer(state, {payload: factor}: PayloadAction<number>) {
        state.zoom = clamp(state.zoom * factor, MIN_ZOOM, MAX_ZOOM);
      },
    },
    resetCamera: () => DEFAULT_ORBIT,
  },
});

export const {rotateCamera, zoomCamera, resetCamera} = cameraSlice.actions;
export const cameraReducer = cameraSlice.reducer;

export const selectCameraOrbit = (state: RootState) => state.camera;
