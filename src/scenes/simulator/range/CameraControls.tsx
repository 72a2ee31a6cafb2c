import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {resetCamera, rotateCamera, zoomCamera} from '@/data/redux/camera';
import {useAppDispatch} from '@/data/redux/hooks';

const ROTATION_DEG_PER_POINT = 0.35;

/** Covers the range: one finger orbits, a pinch zooms and a double tap resets. */
export const CameraControls = memo(function CameraControlsView() {
  const dispatch = useAppDispatch();

  const orbitGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({changeX, changeY, numberOfPointers}) => {
      // With maxPointers(1), iOS would keep panning during a pinch.
      if (numberOfPointers === 1) {
        dispatch(
          rotateCamera({
            yawDeg: -changeX * ROTATION_DEG_PER_POINT,
            pitchDeg: changeY * ROTATION_DEG_PER_POINT,
          }),
        );
      }
    });
  const zoomGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange}) => dispatch(zoomCamera(scaleChange)));
  const resetGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => dispatch(resetCamera()));

  return (
    <GestureDetector
      gesture={Gesture.Race(
        Gesture.Simultaneous(orbitGesture, zoomGesture),
        resetGesture,
      )}>
      <View
        testID="camera-controls"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
