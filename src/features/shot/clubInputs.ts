import {CLUB_PRESETS} from '@/constants/clubs';
import type {ClubId, Handedness, ShotInputs} from '@/types/shot';

/** The preset swing of clubId, with a square face and path. */
export function createClubInputs(
  clubId: ClubId,
  handedness: Handedness,
): ShotInputs {
  const {loftDeg, attackDeg, ballSpeedMph, spinRpm} = CLUB_PRESETS[clubId];
  return {
    faceDeg: 0,
    pathDeg: 0,
    loftDeg,
    attackDeg,
    ballSpeedMph,
    spinRpm,
    clubId,
    handedness,
  };
}
