import {configureStore} from '@reduxjs/toolkit';
import {type Persistor, persistStore} from 'redux-persist';
import {getDefaultUnits} from '@/services/locale';
import type {Services} from '@/services/types';
import {cameraReducer} from './camera';
import {markHistoryUnreadable} from './history';
import {createPersistence} from './persistence';
import {restartSession, sessionReducer} from './session';
import {updateSettings} from './settings';

export function createAppStore({storage, locale}: Services) {
  const {persistence, persistedReducers} = createPersistence(
    storage,
    () => persistor,
  );

  const store = configureStore({
    reducer: {
      session: sessionReducer,
      camera: cameraReducer,
      ...persistedReducers,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: persistence},
        // Both development checks traverse the whole history on every step of a drag.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  // Rehydration replaces this value on every launch but the first.
  store.dispatch(updateSettings({units: getDefaultUnits(locale)}));

  const persistor: Persistor = persistStore(store, null, () => {
    store.dispatch(restartSession());
    if (persistence.hasHistoryReadFailed()) {
      store.dispatch(markHistoryUnreadable());
    }
  });

  return {store, persistor};
}
