import {v4 as createUuid} from 'uuid';
import {MAX_SHOT_NAME_LENGTH} from '@/constants/history';
import type {SavedShot} from '@/types/savedShot';
import type {Shot, ShotInputs} from '@/types/shot';
import {describeClubAndLabel} from '../shot';

/** The result always satisfies the storage schema; a record that did not would be dropped at the next launch. */
function normalizeName(typedName: string, inputs: ShotInputs): string {
  return (
    typedName.trim().slice(0, MAX_SHOT_NAME_LENGTH) ||
    describeClubAndLabel(inputs)
  );
}

export function createSavedShot(
  {inputs, result}: Shot,
  typedName: string,
): SavedShot {
  const {carryM, lateralM, apexM, label} = result;
  const createdAt = new Date().toISOString();
  return {
    id: createUuid(),
    name: normalizeName(typedName, inputs),
    createdAt,
    updatedAt: createdAt,
    inputs,
    carryM,
    lateralM,
    apexM,
    label,
  };
}

export function renameSavedShot(
  savedShot: SavedShot,
  typedName: string,
): SavedShot {
  return {
    ...savedShot,
    name: normalizeName(typedName, savedShot.inputs),
    updatedAt: new Date().toISOString(),
  };
}
