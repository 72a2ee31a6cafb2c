import {INPUT_RANGES} from '@/constants/inputs';
import {useServices} from '@/context/ServicesContext';
import {useAppStore} from '@/data/redux/hooks';
import {selectInputs, setInput} from '@/data/redux/session';
import type {InputName} from '@/types/shot';
import {snapToRange} from '@/utils/math';

/** Returns the handler for a dragged value: it snaps the value and plays a haptic tick when the step changes. */
export function useInputDrag() {
  const store = useAppStore();
  const {haptics} = useServices();

  return (name: InputName, draggedValue: number) => {
    const value = snapToRange(draggedValue, INPUT_RANGES[name]);
    if (value !== selectInputs(store.getState())[name]) {
      haptics.playTick();
      store.dispatch(setInput({name, value}));
    }
  };
}
