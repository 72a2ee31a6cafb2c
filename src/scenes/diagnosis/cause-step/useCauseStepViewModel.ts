import {useState} from 'react';
import {useAppDispatch} from '@/data/redux/hooks';
import {loadCorrection, loadShot} from '@/data/redux/session';
import type {Diagnosis} from '@/features/diagnosis';

export function useCauseStepViewModel(
  {miss, corrections}: Diagnosis,
  onDone: () => void,
) {
  const dispatch = useAppDispatch();
  const [selectedCorrection, setSelectedCorrection] = useState(corrections[0]);

  return {
    selectedCorrection,
    onSelectCorrection: setSelectedCorrection,
    onApply: () => {
      dispatch(
        selectedCorrection
          ? loadCorrection({
              correctedInputs: selectedCorrection.inputs,
              missInputs: miss.inputs,
            })
          : loadShot(miss.inputs),
      );
      onDone();
    },
  };
}
