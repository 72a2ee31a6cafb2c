import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {changeClub, selectClubId} from '@/data/redux/session';
import type {ClubId} from '@/types/shot';

export function useClubRowViewModel() {
  const dispatch = useAppDispatch();

  return {
    clubId: useAppSelector(selectClubId),
    onChangeClub: (clubId: ClubId) => dispatch(changeClub(clubId)),
  };
}
