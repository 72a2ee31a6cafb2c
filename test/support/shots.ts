import {createClubInputs, getShot} from '@/features/shot';

/** The preset swing of overrides.clubId (default: the Driver), with overrides applied. */
export function createInputs(overrides = {}) {
  return {
    ...createClubInputs(overrides.clubId ?? 'driver', 'right'),
    ...overrides,
  };
}

export function createShot(overrides = {}) {
  return getShot(createInputs(overrides));
}
