import {useCallback, useRef, useState} from 'react';
import type {TextInput, View} from 'react-native';
import {announceText} from '@/utils/accessibility';
import {snapToRange} from '@/utils/math';
import {useLatestRef} from '@/utils/useLatestRef';
import {useActiveFieldRegistration} from '../ActiveField';
import type {StepDirection, StepperProps} from './types';

export function useStepperState(props: StepperProps, onReject: () => void) {
  const viewRef = useRef<View>(null);
  const textInputRef = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [draftText, setDraftText] = useState<string | null>(null);
  // One event can apply the draft, blur the field and step before the next render, so the handlers share refs.
  const draftTextRef = useLatestRef(draftText);
  const valueRef = useLatestRef(props.value);
  const propsRef = useLatestRef(props);

  const changeValue = useCallback(
    (value: number) => {
      valueRef.current = snapToRange(value, propsRef.current.range);
      propsRef.current.onChange(valueRef.current);
    },
    [propsRef, valueRef],
  );

  const applyText = useCallback(
    (text: string) => {
      const {range, parseText, onCommit} = propsRef.current;
      const typedValue = parseText(text);
      if (
        typedValue === null ||
        typedValue < range.min ||
        typedValue > range.max
      ) {
        onReject();
      }
      if (typedValue !== null) {
        changeValue(typedValue);
        onCommit?.();
      }
    },
    [changeValue, onReject, propsRef],
  );

  const finishEditing = useCallback(() => {
    const text = draftTextRef.current?.trim();
    draftTextRef.current = null;
    setDraftText(null);
    setIsEditing(false);
    textInputRef.current?.blur();
    if (text) {
      applyText(text);
    }
  }, [applyText, draftTextRef]);

  useActiveFieldRegistration(isEditing, {viewRef, finishEditing});

  return {
    viewRef,
    textInputRef,
    isEditing,
    draftText,
    onFocus: () => setIsEditing(true),
    onChangeText: setDraftText,
    onEditingEnd: finishEditing,
    onStep: useCallback(
      (direction: StepDirection) =>
        changeValue(valueRef.current + direction * propsRef.current.range.step),
      [changeValue, propsRef, valueRef],
    ),
    onStepEnd: useCallback(() => {
      announceText(propsRef.current.formatValue(valueRef.current));
      propsRef.current.onCommit?.();
    }, [propsRef, valueRef]),
  };
}
