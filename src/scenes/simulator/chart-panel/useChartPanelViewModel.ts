import {useAppSelector} from '@/data/redux/hooks';
import {
  selectCurrentShot,
  selectGhostShot,
  selectHasComputeFailed,
  selectIsGhostOn,
} from '@/data/redux/session';
import {selectUnits, selectView} from '@/data/redux/settings';
import {translate} from '@/i18n';
import {getShotNotes} from '../shotNotes';

export function useChartPanelViewModel() {
  const shot = useAppSelector(selectCurrentShot);
  const hasComputeFailed = useAppSelector(selectHasComputeFailed);

  return {
    shot,
    ghost: useAppSelector(selectGhostShot),
    isGhostOn: useAppSelector(selectIsGhostOn),
    view: useAppSelector(selectView),
    units: useAppSelector(selectUnits),
    notes: hasComputeFailed
      ? [translate('simulator.note.computeFailed')]
      : getShotNotes(shot),
  };
}
