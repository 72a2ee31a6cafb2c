import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type {KeyValueStorage} from '@/services/types';
import {writeBackup} from './backups';
import {deserializeState, serializeState} from './format';
import type {StateValidator} from './schemas';

const READ_TIMEOUT_MS = 10_000;

/**
 * A redux-persist storage engine for one key. By itself, redux-persist overwrites the stored
 * value after any failed read and reports success after a failed write; this engine prevents both.
 */
export function createGuardedEngine<State extends object>(
  storage: KeyValueStorage,
  validateState: StateValidator<State>,
) {
  const runInOrder = pLimit(1);
  let hasReadFailed = false;
  let textAwaitingBackup: string | null = null;
  let lastWriteResult = Promise.resolve(true);

  async function readState(key: string): Promise<State | undefined> {
    const text = await pTimeout(storage.getItem(key), {
      milliseconds: READ_TIMEOUT_MS,
    });
    if (text === null) {
      return undefined;
    }
    const {state, isFullyValid} = deserializeState(text, validateState);
    textAwaitingBackup = isFullyValid ? null : text;
    return state;
  }

  async function writeState(key: string, state: object): Promise<void> {
    if (hasReadFailed) {
      throw new Error(
        `Write to key "${key}" refused: its read failed at launch`,
      );
    }
    if (textAwaitingBackup !== null) {
      await writeBackup(storage, key, textAwaitingBackup);
      textAwaitingBackup = null;
    }
    await storage.setItem(key, serializeState(state));
  }

  return {
    async getItem(key: string): Promise<State | undefined> {
      try {
        return await readState(key);
      } catch {
        hasReadFailed = true;
        return undefined;
      }
    },
    /** Omits _persist, which is redux-persist's in-memory metadata. */
    setItem(
      key: string,
      {_persist, ...state}: State & {_persist: unknown},
    ): Promise<boolean> {
      lastWriteResult = runInOrder(() => writeState(key, state)).then(
        () => true,
        () => false,
      );
      return lastWriteResult;
    },
    removeItem: (key: string) => storage.removeItem(key),
    hasReadFailed: () => hasReadFailed,
    /** Resolves to whether the most recent setItem stored its value. */
    waitForLastWrite: () => lastWriteResult,
  };
}
