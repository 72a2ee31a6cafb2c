import type {PropsWithChildren, RefObject} from 'react';
import type {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {memoWithChildren} from '@/utils/memoWithChildren';
import {styles} from './styles';

interface StepperFrameProps extends PropsWithChildren {
  testID: string;
  viewRef: RefObject<View | null>;
  isEditing: boolean;
  shakeOffset: SharedValue<number>;
}

export const StepperFrame = memoWithChildren(function StepperFrameView({
  testID,
  viewRef,
  isEditing,
  shakeOffset,
  children,
}: StepperFrameProps) {
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: shakeOffset.get()}],
  }));

  return (
    <Animated.View
      ref={viewRef}
      testID={testID}
      style={[styles.stepper, isEditing && styles.editing, shakeStyle]}>
      {children}
    </Animated.View>
  );
});
