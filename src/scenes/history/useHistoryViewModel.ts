import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {
  selectHasHistoryReadFailed,
  selectSavedShots,
} from '@/data/redux/history';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {loadShot} from '@/data/redux/session';
import type {SavedShot} from '@/types/savedShot';
import type {DialogRequest} from './types';

export function useHistoryViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [dialogRequest, setDialogRequest] = useState<DialogRequest | null>(
    null,
  );

  const openSimulator = useCallback(
    () => navigation.navigate('Tabs', {screen: 'Simulator'}),
    [navigation],
  );

  return {
    hasShots: useAppSelector(state => selectSavedShots(state).length > 0),
    hasReadFailed: useAppSelector(selectHasHistoryReadFailed),
    dialogRequest,
    onOpenDialog: setDialogRequest,
    onCloseDialog: () => setDialogRequest(null),
    onOpenSimulator: openSimulator,
    onOpenShot: useCallback(
      (shot: SavedShot) => {
        dispatch(loadShot(shot.inputs));
        openSimulator();
      },
      [dispatch, openSimulator],
    ),
  };
}
