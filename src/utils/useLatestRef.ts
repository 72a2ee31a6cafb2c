import {type RefObject, useLayoutEffect, useRef} from 'react';

/** Gives long-lived callbacks (timers, gestures) the value of the latest render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
