import {startOfToday} from 'date-fns/startOfToday';
import {type RefObject, useCallback, useEffect, useRef} from 'react';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useIsSceneActive} from '@/context/useIsSceneActive';
import {selectIsHistoryFull, selectSavedShots} from '@/data/redux/history';
import {useAppSelector} from '@/data/redux/hooks';
import {selectUnits} from '@/data/redux/settings';

type RowRef = RefObject<SwipeableMethods | null>;

export function useShotListViewModel() {
  const swipedRowRef = useRef<RowRef>(null);
  // Becoming active also re-renders the list, which refreshes todayMs.
  const isSceneActive = useIsSceneActive();

  useEffect(() => {
    if (!isSceneActive) {
      swipedRowRef.current?.current?.close();
    }
  }, [isSceneActive]);

  return {
    shots: useAppSelector(selectSavedShots),
    isFull: useAppSelector(selectIsHistoryFull),
    units: useAppSelector(selectUnits),
    todayMs: startOfToday().getTime(),
    /** Keeps at most one row open. */
    onSwipeStart: useCallback((rowRef: RowRef) => {
      if (swipedRowRef.current !== rowRef) {
        swipedRowRef.current?.current?.close();
      }
      swipedRowRef.current = rowRef;
    }, []),
  };
}
