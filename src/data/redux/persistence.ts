import pLimit, {type LimitFunction} from 'p-limit';
import {type Persistor, persistReducer, type Storage} from 'redux-persist';
import type {KeyValueStorage} from '@/services/types';
import {removeBackups} from '../storage/backups';
import {createGuardedEngine} from '../storage/guardedEngine';
import {validateHistory, validateSettings} from '../storage/schemas';
import {historyReducer} from './history/slice';
import {settingsReducer} from './settings/slice';

const HISTORY_KEY = 'fadeline:history';
const SETTINGS_KEY = 'fadeline:settings';

/** The extra argument of every thunk. */
export interface Persistence {
  hasHistoryReadFailed(): boolean;
  /** Each writes its slice now, and resolves to whether the write succeeded. */
  writeHistory(): Promise<boolean>;
  writeSettings(): Promise<boolean>;
  removeHistoryBackups(): Promise<void>;
  /** Runs one history change at a time. */
  enqueueHistoryChange: LimitFunction;
}

function createPersistConfig(key: string, engine: Storage) {
  return {
    key,
    keyPrefix: '',
    storage: engine,
    // The engine serializes and applies the read timeout.
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
}

/** Binds the history and settings slices to one storage key each, so that a fault in one cannot affect the other. */
export function createPersistence(
  storage: KeyValueStorage,
  getPersistor: () => Persistor,
) {
  const historyEngine = createGuardedEngine(storage, validateHistory);
  const settingsEngine = createGuardedEngine(storage, validateSettings);

  function flushEngine(engine: {waitForLastWrite(): Promise<boolean>}) {
    // flush starts the pending writes synchronously. Its promise is not awaited, since it covers both keys.
    getPersistor().flush();
    return engine.waitForLastWrite();
  }

  const persistence: Persistence = {
    hasHistoryReadFailed: historyEngine.hasReadFailed,
    writeHistory: () => flushEngine(historyEngine),
    writeSettings: () => flushEngine(settingsEngine),
    removeHistoryBackups: () => removeBackups(storage, HISTORY_KEY),
    enqueueHistoryChange: pLimit(1),
  };

  return {
    persistence,
    persistedReducers: {
      history: persistReducer(
        {
          ...createPersistConfig(HISTORY_KEY, historyEngine),
          whitelist: ['shots'],
        },
        historyReducer,
      ),
      settings: persistReducer(
        createPersistConfig(SETTINGS_KEY, settingsEngine),
        settingsReducer,
      ),
    },
  };
}
