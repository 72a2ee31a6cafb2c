import {startOfToday} from 'date-fns/startOfToday';
import {type RefObject, useCallback, useEffect, useRef} from 'react';
import type {FlatList} from 'react-native';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useIsSceneActive} from '@/context/useIsSceneActive';
import {selectIsHistoryFull, selectSavedShots} from '@/data/redux/history';
import {useAppSelector} from '@/data/redux/hooks';
import {selectUnits} from '@/data/redux/settings';
import type {SavedShot} from '@/types/savedShot';

type RowRef = RefObject<SwipeableMethods | null>;

export function useShotListViewModel() {
  const shots = useAppSelector(selectSavedShots);
  const listRef = useRef<FlatList<SavedShot>>(null);
  const shotCountRef = useRef(shots.length);
  const swipedRowRef = useRef<RowRef>(null);
  // Becoming active also re-renders the list, which refreshes todayMs.
  const isSceneActive = useIsSceneActive();

  useEffect(() => {
    if (!isSceneActive) {
      swipedRowRef.current?.current?.close();
    }
  }, [isSceneActive]);

  // A new shot is the first row, which a scrolled list would not show. In the active scene, only a rolled-back delete adds a row.
  useEffect(() => {
    if (shots.length > shotCountRef.current && !isSceneActive) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
    shotCountRef.current = shots.length;
  }, [shots.length, isSceneActive]);

  return {
    shots,
    listRef,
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
