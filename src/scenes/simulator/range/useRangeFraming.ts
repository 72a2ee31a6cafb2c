import {useMemo} from 'react';
import type {ShotChartProps} from '@/components/Chart';
import {selectCameraOrbit} from '@/data/redux/camera';
import {useAppSelector} from '@/data/redux/hooks';
import {computeFraming, type RangeFraming} from './framing';

/** The camera and the markers for the current orbit, for both the live range and the share card. */
export function useRangeFraming({
  shot,
  ghost,
  units,
  size,
}: ShotChartProps): RangeFraming {
  const orbit = useAppSelector(selectCameraOrbit);
  return useMemo(
    () => computeFraming({shot, ghost, units, size}, orbit),
    [shot, ghost, units, size, orbit],
  );
}
