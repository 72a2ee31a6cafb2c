import {useAppSelector} from '@/data/redux/hooks';
import {selectCurrentShot, selectGhostShot} from '@/data/redux/session';
import {selectHandedness, selectUnits, selectView} from '@/data/redux/settings';
import {isVeryLowLaunch} from '@/features/shot';
import {translate} from '@/i18n';
import type {Handedness, Shot} from '@/types/shot';

function getShotNotes(
  {inputs, result}: Shot,
  settingHandedness: Handedness,
): string[] {
  const notes: string[] = [];
  if (isVeryLowLaunch(result)) {
    notes.push(translate('simulator.note.lowLaunch'));
  }
  if (inputs.handedness === 'left' || inputs.handedness !== settingHandedness) {
    notes.push(translate(`common.handedness.${inputs.handedness}`));
  }
  return notes;
}

/** What the chart panel and the share card draw. */
export function useChartData() {
  const shot = useAppSelector(selectCurrentShot);
  return {
    shot,
    ghost: useAppSelector(selectGhostShot),
    view: useAppSelector(selectView),
    units: useAppSelector(selectUnits),
    notes: getShotNotes(shot, useAppSelector(selectHandedness)),
  };
}
