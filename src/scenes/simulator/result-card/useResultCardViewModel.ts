import {useAppSelector} from '@/data/redux/hooks';
import {selectCurrentShot} from '@/data/redux/session';
import {selectUnits} from '@/data/redux/settings';
import {useFontScale} from '@/theme/useFontScale';

export function useResultCardViewModel() {
  return {
    shot: useAppSelector(selectCurrentShot),
    units: useAppSelector(selectUnits),
    fontScale: useFontScale(),
  };
}
