import {CLUB_PRESETS, PRESET_DRIVER_SPEED_MPH} from '@/constants/clubs';
import {INPUT_RANGES} from '@/constants/inputs';
import type {ClubId, Handedness, ShotInputs} from '@/types/shot';
import {snapToRange} from '@/utils/math';

/** A slower swing needs more loft to keep a wood airborne. */
const LOFT_GAIN_DEG_PER_MPH: Partial<Record<ClubId, number>> = {
  driver: 0.2,
  '3w': 0.1,
  '5w': 0.1,
};

/** The preset of clubId scaled to driverClubSpeedMph, with a square face and path. */
export function createClubInputs(
  clubId: ClubId,
  handedness: Handedness,
  driverClubSpeedMph = PRESET_DRIVER_SPEED_MPH,
): ShotInputs {
  const preset = CLUB_PRESETS[clubId];
  const scaleToSpeed = (value: number) =>
    (value * driverClubSpeedMph) / PRESET_DRIVER_SPEED_MPH;
  const speedDeficitMph = Math.max(
    0,
    PRESET_DRIVER_SPEED_MPH - driverClubSpeedMph,
  );

  const loftDeg =
    preset.loftDeg + speedDeficitMph * (LOFT_GAIN_DEG_PER_MPH[clubId] ?? 0);
  // Rounding down makes the Driver's clubSpeedMph equal driverClubSpeedMph.
  const ballSpeedMph = Math.floor(scaleToSpeed(preset.ballSpeedMph));
  const spinRpm =
    clubId === 'driver' ? preset.spinRpm : scaleToSpeed(preset.spinRpm);

  return {
    faceDeg: 0,
    pathDeg: 0,
    loftDeg: snapToRange(loftDeg, INPUT_RANGES.loftDeg),
    attackDeg: preset.attackDeg,
    ballSpeedMph: snapToRange(ballSpeedMph, INPUT_RANGES.ballSpeedMph),
    spinRpm: snapToRange(spinRpm, INPUT_RANGES.spinRpm),
    clubId,
    handedness,
  };
}
