import {INPUT_RANGES} from '@/constants/inputs';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {
  commitInput,
  selectCurrentShot,
  selectInputs,
  setInput,
} from '@/data/redux/session';
import {describeDirection} from '@/features/shot';
import {translate} from '@/i18n';
import type {InputName, Shot} from '@/types/shot';
import {formatAngle, formatInput, formatSpeed} from '@/utils/format';
import {parseNumber} from '@/utils/parseNumber';
import {useInputDrag} from './useInputDrag';

function getCaption(name: InputName, {inputs, result}: Shot): string {
  const key = `inputs.caption.${name}` as const;
  switch (name) {
    case 'loftDeg':
      return translate(key, {launch: formatAngle(result.launchDeg)});
    case 'ballSpeedMph':
      return translate(key, {speed: formatSpeed(result.clubSpeedMph)});
    case 'spinRpm':
      return translate(key);
    default:
      return translate(key, {direction: describeDirection(name, inputs[name])});
  }
}

/** Connects the stepper and the slider of one input to the store. */
export function useInputViewModel(name: InputName) {
  const dispatch = useAppDispatch();
  const dragInput = useInputDrag();
  const value = useAppSelector(state => selectInputs(state)[name]);
  const caption = useAppSelector(state =>
    getCaption(name, selectCurrentShot(state)),
  );
  const label = translate(`inputs.name.${name}`);
  const range = INPUT_RANGES[name];
  const sharedProps = {
    label,
    value,
    range,
    onCommit: () => dispatch(commitInput()),
  };

  return {
    label,
    caption,
    stepperProps: {
      ...sharedProps,
      formatValue: (inputValue: number) => formatInput(name, inputValue),
      parseText: (text: string) => parseNumber(text, range.unit),
      onChange: (nextValue: number) =>
        dispatch(setInput({name, value: nextValue})),
    },
    sliderProps: {
      ...sharedProps,
      valueText: formatInput(name, value),
      onChange: (nextValue: number) => dragInput(name, nextValue),
    },
  };
}
