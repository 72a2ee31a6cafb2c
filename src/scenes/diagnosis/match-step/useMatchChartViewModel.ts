import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {Handle} from '@/components/DragSurface';
import {
  createTopDownScales,
  type GroundExtents,
} from '@/components/TopDownPlot';
import {useServices} from '@/context/ServicesContext';
import {
  getObservedTrack,
  type ObservedShot,
  snapObservedShot,
} from '@/features/diagnosis';
import {getGroundDistance, getStartLinePoint} from '@/features/shot';
import type {Size} from '@/types/geometry';
import {clamp, toDegrees} from '@/utils/math';
import {HALO_RADIUS} from './styles';
import type {ObservedShotEditorProps} from './types';

type HandleName = 'start' | 'landing';

/** Position of the start handle along the start line. */
const START_HANDLE_FRACTION = 0.62;
const DOWNRANGE_FACTOR = 1.2;
const LATERAL_FACTOR = 1.25;
const MIN_LATERAL_TO_CARRY_RATIO = 0.32;

/** Leaves a margin for the next drag in every direction. */
function computeDragExtents(
  {startDirDeg, lateralM, carryM}: ObservedShot,
  initialCarryM: number,
): GroundExtents {
  // A slightly shorter carry keeps the initial scale, so that the handle stays where it was released.
  const scaleCarryM = clamp(initialCarryM, carryM, 1.5 * carryM);
  const startOffsetM = getStartLinePoint(startDirDeg, carryM).y;
  return {
    downrangeM: scaleCarryM * DOWNRANGE_FACTOR,
    lateralM: Math.max(
      scaleCarryM * MIN_LATERAL_TO_CARRY_RATIO,
      Math.abs(lateralM) * LATERAL_FACTOR,
      Math.abs(startOffsetM),
    ),
  };
}

export function useMatchChartViewModel(
  {observedShot, units, onChange}: ObservedShotEditorProps,
  size: Size,
) {
  const {haptics} = useServices();
  const [initialCarryM] = useState(observedShot.carryM);
  // The extents are fixed for the duration of a drag.
  const [drag, setDrag] = useState<{
    name: HandleName;
    extents: GroundExtents;
  } | null>(null);

  const extents =
    drag?.extents ?? computeDragExtents(observedShot, initialCarryM);
  const {toScreenPoint, toGroundPoint} = createTopDownScales(extents, size);
  const track = getObservedTrack(observedShot);
  const startHandlePoint = getStartLinePoint(
    track.startDirDeg,
    track.landingPoint.x * START_HANDLE_FRACTION,
  );
  const startHandle: Handle<HandleName> = {
    name: 'start',
    ...toScreenPoint(startHandlePoint),
  };
  const landingHandle: Handle<HandleName> = {
    name: 'landing',
    ...toScreenPoint(track.landingPoint),
  };

  function getDraggedValues(handle: Handle<HandleName>): Partial<ObservedShot> {
    const point = toGroundPoint({
      x: handle.x,
      y: Math.max(HALO_RADIUS, handle.y),
    });
    const x = Math.max(0, point.x);
    const y = clamp(point.y, -extents.lateralM, extents.lateralM);
    return handle.name === 'start'
      ? {startDirDeg: toDegrees(Math.atan2(y, startHandlePoint.x))}
      : {lateralM: y, carryM: getGroundDistance({x, y})};
  }

  return {
    track,
    extents,
    startHandle,
    landingHandle,
    activeHandleName: drag?.name,
    onDragStart: (name: HandleName) => setDrag({name, extents}),
    onDrag: (handle: Handle<HandleName>) => {
      const nextShot = snapObservedShot(
        {...observedShot, ...getDraggedValues(handle)},
        units,
      );
      if (!shallowEqual(nextShot, observedShot)) {
        haptics.playTick();
        onChange(nextShot);
      }
    },
    onDragEnd: () => setDrag(null),
  };
}
