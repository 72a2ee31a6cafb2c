import throttleToFrame from 'raf-schd';
import {useEffect, useMemo} from 'react';
import {useLatestRef} from './useLatestRef';

/** Returns a stable function that runs callback at most once per frame, with the latest arguments. */
export function useFrameThrottle<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
) {
  const callbackRef = useLatestRef(callback);
  const throttledCallback = useMemo(
    () => throttleToFrame((...args: Arguments) => callbackRef.current(...args)),
    [callbackRef],
  );
  useEffect(() => throttledCallback.cancel, [throttledCallback]);
  return throttledCallback;
}
