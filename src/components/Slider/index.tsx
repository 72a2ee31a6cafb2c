import NativeSlider from '@react-native-community/slider';
import {memo, useRef, useState} from 'react';
import {type AccessibilityActionEvent, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {type ColorName, colors} from '@/theme';
import type {NumericRange} from '@/types/numericRange';
import {snapToRange} from '@/utils/math';
import {useFrameThrottle} from '@/utils/useFrameThrottle';
import {useActiveField} from '../ActiveField';
import {styles} from './styles';

// An unhandled activation would become a tap on the middle of the track.
const ACCESSIBILITY_ACTIONS = [
  {name: 'increment'},
  {name: 'decrement'},
  {name: 'activate'},
];
const ignoreActivation = () => {};

const MemoSlider = memo(NativeSlider);
const CENTER_MARK = <View style={styles.centerMark} />;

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
  const dragRef = useRef<{hasMoved: boolean} | null>(null);
  // The native slider moves its own thumb during a drag, so its props stay fixed until the release.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const scheduleChange = useFrameThrottle(onChange);

  const getStepIndex = (rangeValue: number) =>
    (rangeValue - range.min) / range.step;
  const getRangeValue = (stepIndex: number) =>
    snapToRange(range.min + stepIndex * range.step, range);

  const handleDragStart = useLatestCallback(() => {
    activeField?.finishEditing();
    dragRef.current = {hasMoved: false};
    setDragStartValue(value);
  });

  function commitStepIndex(stepIndex: number) {
    scheduleChange.cancel();
    onChange(getRangeValue(stepIndex));
    onCommit();
  }

  const handleValueChange = useLatestCallback((stepIndex: number) => {
    if (dragRef.current) {
      dragRef.current.hasMoved = true;
      scheduleChange(getRangeValue(stepIndex));
    } else {
      // Hardware keys emit no onSlidingStart or onSlidingComplete.
      commitStepIndex(stepIndex);
    }
  });

  const handleDragEnd = useLatestCallback((stepIndex: number) => {
    // Without movement, stepIndex predates any typed value that handleDragStart applied.
    if (dragRef.current?.hasMoved) {
      commitStepIndex(stepIndex);
    }
    dragRef.current = null;
    setDragStartValue(null);
  });

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    if (activeField) {
      // No step follows, since value does not yet include the typed text.
      activeField.finishEditing();
    } else if (nativeEvent.actionName !== 'activate') {
      commitStepIndex(
        getStepIndex(value) + (nativeEvent.actionName === 'increment' ? 1 : -1),
      );
    }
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
      onAccessibilityTap={ignoreActivation}
      style={styles.container}>
      {isCentered && CENTER_MARK}
      <MemoSlider
        aria-hidden
        importantForAccessibility="no-hide-descendants"
        tapToSeek
        step={1}
        minimumValue={0}
        maximumValue={getStepIndex(range.max)}
        value={getStepIndex(dragStartValue ?? value)}
        minimumTrackTintColor={isCentered ? colors.track : colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors[thumbColor]}
        onSlidingStart={handleDragStart}
        onValueChange={handleValueChange}
        onSlidingComplete={handleDragEnd}
        style={styles.slider}
      />
    </View>
  );
}
