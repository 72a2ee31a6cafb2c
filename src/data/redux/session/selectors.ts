import {getShot} from '@/features/shot';
import type {Shot} from '@/types/shot';
import type {RootState} from '../types';

export const selectInputs = (state: RootState) => state.session.inputs;
export const selectClubId = (state: RootState) => state.session.inputs.clubId;
export const selectIsGhostOn = (state: RootState) => state.session.isGhostOn;
export const selectIsGhostPinned = (state: RootState) =>
  state.session.isGhostPinned;
export const selectLoadCount = (state: RootState) => state.session.loadCount;

export function selectHasComputeFailed({session}: RootState): boolean {
  return session.inputs !== session.validInputs;
}

export function selectCurrentShot({session}: RootState): Shot {
  return getShot(session.validInputs);
}

export function selectCommittedShot({session}: RootState): Shot {
  return getShot(session.committedInputs);
}

/** The visible ghost: null while the ghost is off and before the first commit. */
export function selectGhostShot({session}: RootState): Shot | null {
  return session.isGhostOn && session.ghostInputs
    ? getShot(session.ghostInputs)
    : null;
}
