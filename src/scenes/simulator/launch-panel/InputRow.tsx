import {LabeledRow} from '@/components/LabeledRow';
import {MemoView} from '@/components/MemoView';
import {Slider} from '@/components/Slider';
import {Stepper} from '@/components/Stepper';
import type {InputName} from '@/types/shot';
import {useInputViewModel} from '../useInputViewModel';

interface InputRowProps {
  name: InputName;
}

export function InputRow({name}: InputRowProps) {
  const {label, caption, stepperProps, sliderProps} = useInputViewModel(name);
  return (
    <MemoView>
      <LabeledRow label={label} caption={caption}>
        <Stepper {...stepperProps} />
      </LabeledRow>
      <Slider {...sliderProps} />
    </MemoView>
  );
}
