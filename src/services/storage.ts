import {Platform} from 'react-native';
import type {KeyValueStorage} from './types';

/**
 * On iOS, AsyncStorage drops a key from its in-memory manifest when a read of it fails, and a write
 * to any key then saves that manifest. Writes therefore wait for earlier reads, and reject if one did.
 */
export function protectManifest(
  asyncStorage: KeyValueStorage,
): KeyValueStorage {
  if (Platform.OS !== 'ios') {
    return asyncStorage;
  }
  const reads: Promise<unknown>[] = [];

  return {
    getItem(key) {
      const read = asyncStorage.getItem(key);
      reads.push(read);
      return read;
    },
    async setItem(key, value) {
      await Promise.all(reads);
      await asyncStorage.setItem(key, value);
    },
    async removeItem(key) {
      await Promise.all(reads);
      await asyncStorage.removeItem(key);
    },
  };
}
