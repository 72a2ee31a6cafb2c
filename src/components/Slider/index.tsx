import NativeSlider from '@react-native-community/slider';
import {useRef} from 'react';
import {type AccessibilityActionEvent, View} from 'react-native';
import {type ColorName, colors} from '@/theme';
import type {NumericRange} from '@/types/numericRange';
import {snapToRange} from '@/utils/math';
import {useFrameThrottle} from '@/utils/useFrameThrottle';
import {useActiveField} from '../ActiveField';
import {styles} from './styles';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SliderProps {
  label: string;
  value: number;
  /** value with its unit, for screen readers. */
  valueText: string;
  range: NumericRange;
  thumbColor?: ColorName;
  /** Marks the middle of the track instead of filling it from the left. */
  isCentered?: boolean;
  /** Called at most once per frame. */
  onChange: (value: number) => void;
  onCommit: () => void;
}

/** The native slider is driven by step index, so that every position is an exact integer. */
export function Slider({
  label,
  value,
  valueText,
  range,
  thumbColor = 'text',
  isCentered = false,
  onChange,
  onCommit,
}: SliderProps) {
  const activeField = useActiveField();
  const isDraggingRef = useRef(false);
  const scheduleChange = useFrameThrottle(onChange);

  const toStepIndex = (rangeValue: number) =>
    (rangeValue - range.min) / range.step;
  const toValue = (stepIndex: number) =>
    snapToRange(range.min + stepIndex * range.step, range);

  function handleDragStart() {
    activeField?.finishEditing();
    isDraggingRef.current = true;
  }

  function commitStepIndex(stepIndex: number) {
    isDraggingRef.current = false;
    scheduleChange.cancel();
    onChange(toValue(stepIndex));
    onCommit();
  }

  function handleValueChange(stepIndex: number) {
    if (isDraggingRef.current) {
      scheduleChange(toValue(stepIndex));
    } else {
      // Hardware keys emit no onSlidingStart or onSlidingComplete.
      commitStepIndex(stepIndex);
    }
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    commitStepIndex(
      toStepIndex(value) + (nativeEvent.actionName === 'increment' ? 1 : -1),
    );
  }

  // The container is the accessibility element: the native slider would announce a percentage.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}>
      {isCentered && <View style={styles.centerMark} />}
      <NativeSlider
        aria-hidden
        tapToSeek
        step={1}
        minimumValue={0}
        maximumValue={toStepIndex(range.max)}
        value={toStepIndex(value)}
        minimumTrackTintColor={isCentered ? colors.track : colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors[thumbColor]}
        onSlidingStart={handleDragStart}
        onValueChange={handleValueChange}
        onSlidingComplete={commitStepIndex}
        style={styles.slider}
      />
    </View>
  );
}
