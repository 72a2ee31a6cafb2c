import {Slider} from '@/components/Slider';
import {Stepper} from '@/components/Stepper';
import type {ColorName} from '@/theme';
import type {AngleName} from '@/types/shot';
import {useInputViewModel} from '../useInputViewModel';

interface AngleControlProps {
  name: AngleName;
  color: ColorName;
}

export function AngleControl({name, color}: AngleControlProps) {
  const {caption, stepperProps, sliderProps} = useInputViewModel(name);
  return (
    <>
      <Stepper {...stepperProps} caption={caption} captionColor={color} />
      <Slider {...sliderProps} thumbColor={color} isCentered />
    </>
  );
}
