import {useEffect, useState} from 'react';
import {
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {translate} from '@/i18n';
import {announceText} from '@/utils/accessibility';
import type {StepperProps} from './types';

const SHAKE_OFFSETS = [-7, 7, -4, 4, 0];
const SHAKE_STEP_DURATION_MS = 55;
const HINT_DURATION_MS = 2500;

/** The response to an invalid or out-of-range value: a shake, and the limits shown briefly and announced. */
export function useRejectionFeedback({range, formatValue}: StepperProps) {
  const [hint, setHint] = useState<{limits: string} | null>(null);
  const shakeOffset = useSharedValue(0);

  useEffect(() => {
    if (hint) {
      const timeout = setTimeout(() => setHint(null), HINT_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [hint]);

  const showRejection = useLatestCallback(() => {
    const limits = translate('common.stepper.limits', {
      min: formatValue(range.min),
      max: formatValue(range.max),
    });
    setHint({limits});
    announceText(translate('common.stepper.rejected', {limits}));
    shakeOffset.set(
      withSequence(
        ...SHAKE_OFFSETS.map(offset =>
          withTiming(offset, {duration: SHAKE_STEP_DURATION_MS}),
        ),
      ),
    );
  });

  return {limitsHint: hint?.limits, shakeOffset, showRejection};
}
