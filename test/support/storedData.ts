import {createSavedShot} from '@/features/history';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {createShot} from './shots';

export const HISTORY_KEY = 'fadeline:history';
export const SETTINGS_KEY = 'fadeline:settings';

export function createRecord(name, inputOverrides = {}) {
  return createSavedShot(createShot(inputOverrides), name);
}

export function createRecords(count) {
  const shot = createShot();
  return Array.from({length: count}, (_, index) =>
    createSavedShot(shot, `Shot ${index}`),
  );
}

export function createStoredText(state, version = 1) {
  return JSON.stringify({version, state});
}

export function createStorageWith({shots = [], settings = {}}) {
  return createMemoryStorage({
    [HISTORY_KEY]: createStoredText({shots}),
    [SETTINGS_KEY]: createStoredText(settings),
  });
}

export function getStoredNames(storage) {
  return JSON.parse(storage.entries[HISTORY_KEY]).state.shots.map(
    shot => shot.name,
  );
}
