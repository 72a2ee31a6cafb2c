import {memo, useEffect, useState} from 'react';
import {translate} from '@/i18n';
import {useActiveField} from '../ActiveField';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {styles} from './styles';
import type {StepDirection} from './types';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

interface StepButtonProps {
  label: string;
  direction: StepDirection;
  isDisabled: boolean;
  onStep: (direction: StepDirection) => void;
  onStepEnd: () => void;
}

/** Steps once on a tap and repeatedly while held; either calls onStepEnd once. */
export const StepButton = memo(function StepButtonView({
  label,
  direction,
  isDisabled,
  onStep,
  onStepEnd,
}: StepButtonProps) {
  const activeField = useActiveField();
  const [isHeld, setIsHeld] = useState(false);

  if (isHeld && isDisabled) {
    // A disabled Pressable may not emit onPressOut.
    setIsHeld(false);
  }

  useEffect(() => {
    if (isHeld) {
      onStep(direction);
      const interval = setInterval(() => onStep(direction), REPEAT_INTERVAL_MS);
      return () => {
        clearInterval(interval);
        onStepEnd();
      };
    }
  }, [isHeld, direction, onStep, onStepEnd]);

  return (
    <Touchable
      aria-label={translate(
        direction > 0 ? 'common.stepper.increase' : 'common.stepper.decrease',
        {name: label.toLowerCase()},
      )}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => {
        onStep(direction);
        onStepEnd();
      }}
      onLongPress={() => {
        activeField?.finishEditing();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}>
      <Icon name={direction > 0 ? 'plus' : 'minus'} size={20} />
    </Touchable>
  );
});
