import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {translate} from '@/i18n';
import type {NumericRange} from '@/types/numericRange';
import {formatInteger} from '@/utils/format';

const SHAKE_OFFSETS = [-7, 7, -4, 4, 0];
const SHAKE_STEP_DURATION_MS = 55;
const HINT_DURATION_MS = 2500;

/** The response to an invalid or out-of-range value: a shake, and the limits shown briefly and announced. */
export function useRejectionFeedback({min, max}: NumericRange) {
  const [hint, setHint] = useState<{limits: string} | null>(null);
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));

  useEffect(() => {
    if (hint) {
      const timeout = setTimeout(() => setHint(null), HINT_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [hint]);

  const showRejection = useCallback(() => {
    const limits = translate('common.stepper.limits', {
      min: formatInteger(min),
      max: formatInteger(max),
    });
    setHint({limits});
    AccessibilityInfo.announceForAccessibility(
      translate('common.stepper.rejected', {limits}),
    );
    offsetX.set(
      withSequence(
        ...SHAKE_OFFSETS.map(offset =>
          withTiming(offset, {duration: SHAKE_STEP_DURATION_MS}),
        ),
      ),
    );
  }, [min, max, offsetX]);

  return {limitsHint: hint?.limits, shakeStyle, showRejection};
}
