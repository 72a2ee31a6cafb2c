import {DISTANCE_UNITS} from '@/constants/units';
import type {NumericRange} from '@/types/numericRange';
import type {Units} from '@/types/settings';
import type {GroundTrack, ShotResult} from '@/types/shot';
import {roundDistance} from '@/utils/format';
import {clamp, snapToRange} from '@/utils/math';
import {getLandingPoint, getStartLinePoint} from '../shot';

/** What a golfer can see of a shot, in the range's frame. */
export type ObservedShot = Pick<
  ShotResult,
  'startDirDeg' | 'lateralM' | 'carryM'
>;

const START_RANGE: NumericRange = {min: -10, max: 10, step: 0.5};
const CARRY_RANGE: NumericRange = {min: 10, max: 350, step: 1};
const MAX_FINISH_TO_CARRY_RATIO = 0.6;
const TRACK_SEGMENT_COUNT = 32;

/** The ranges of the three steppers: start in degrees, finish and carry in the displayed distance unit. */
export function getObservedRanges(
  carryM: number,
  units: Units,
): Record<'start' | 'finish' | 'carry', NumericRange> {
  const maxFinish = roundDistance(carryM * MAX_FINISH_TO_CARRY_RATIO, units);
  return {
    start: START_RANGE,
    finish: {min: -maxFinish, max: maxFinish, step: 1},
    carry: CARRY_RANGE,
  };
}

/** Limits lateralM to what carryM allows. */
export function clampFinish({
  startDirDeg,
  lateralM,
  carryM,
}: ObservedShot): ObservedShot {
  const maxFinishM = carryM * MAX_FINISH_TO_CARRY_RATIO;
  return {
    startDirDeg,
    lateralM: clamp(lateralM, -maxFinishM, maxFinishM),
    carryM,
  };
}

/** Snaps and clamps each value to its stepper's range. */
export function snapObservedShot(
  observedShot: ObservedShot,
  units: Units,
): ObservedShot {
  const {sizeM} = DISTANCE_UNITS[units];
  const snapDistance = (distanceM: number, range: NumericRange) =>
    snapToRange(distanceM / sizeM, range) * sizeM;
  const carryM = snapDistance(observedShot.carryM, CARRY_RANGE);

  return {
    startDirDeg: snapToRange(observedShot.startDirDeg, START_RANGE),
    lateralM: snapDistance(
      observedShot.lateralM,
      getObservedRanges(carryM, units).finish,
    ),
    carryM,
  };
}

/** A parabola from the start line to the landing point. Unlike a simulated flight, it exists for every description. */
export function getObservedTrack({
  startDirDeg,
  lateralM,
  carryM,
}: ObservedShot): GroundTrack {
  const landingPoint = getLandingPoint({lateralM, carryM});
  const startOffsetM = getStartLinePoint(startDirDeg, landingPoint.x).y;
  const points = Array.from({length: TRACK_SEGMENT_COUNT + 1}, (_, index) => {
    const fraction = index / TRACK_SEGMENT_COUNT;
    return {
      x: landingPoint.x * fraction,
      y: startOffsetM * fraction + (lateralM - startOffsetM) * fraction ** 2,
    };
  });
  return {points, landingPoint, startDirDeg};
}
