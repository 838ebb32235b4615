import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createHttp} from '../services/http.js';
import {createStorage} from '../services/storage.js';
import {accountsSlice} from './accounts/slice.js';
import {api} from './api.js';
import {connectionSlice, storageFailureChanged} from './connection/slice.js';
import {watchConnection} from './connection/watch.js';
import {outboxSlice} from './outbox/slice.js';
import {persisted} from './persistence.js';
import {createSavedEngine} from './saved/engine.js';
import {savedMiddleware} from './saved/keepOffline.js';
import {savedSlice} from './saved/slice.js';
import {sessionSlice} from './session/slice.js';
import {restoreSession} from './session/thunks.js';

/** Resolves to `{store, close}` once the store holds what the device had kept. */
export async function openStore(device, background) {
  const storage = createStorage(device.storage);
  const guestHttp = createHttp({serverUrl: device.serverUrl});
  const onStorageError = (error) => {
    console.error(error);
    store.dispatch(storageFailureChanged(true));
  };
  // What thunks are handed. Signing in adds that user's http, outbox and drafts.
  const services = {
    device,
    storage,
    background,
    onStorageError,
    guestHttp,
    http: guestHttp,
  };

  const store = configureStore({
    reducer: combineSlices(
      api,
      connectionSlice,
      outboxSlice,
      ...background.flatMap((work) => work.slices ?? []),
      {
        session: persisted(sessionSlice, {
          storage: {getItem: storage.read, setItem: storage.write},
          blacklist: ['ending'],
          writeFailHandler: onStorageError,
        }),
        accounts: persisted(accountsSlice, {
          storage: {getItem: storage.read, setItem: storage.write},
          blacklist: ['problem', 'offerPasskey'],
          writeFailHandler: onStorageError,
        }),
        saved: persisted(savedSlice, {
          storage: createSavedEngine(storage),
          writeFailHandler: onStorageError,
        }),
      },
    ),
    middleware: (defaults) =>
      defaults({
        thunk: {extraArgument: services},
        // Both walk the whole state at each action: too slow for a long programme.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, savedMiddleware),
  });

  await new Promise((resolve) => {
    services.persistor = persistStore(store, null, resolve);
  });
  await store.dispatch(restoreSession());
  const stopWatching = store.dispatch(watchConnection());

  function close() {
    stopWatching();
    services.session?.stop();
    store.dispatch(api.util.resetApiState());
    return services.persistor.flush();
  }

  return {store, close};
}

/** A thunk that gives the store's services. */
export const getServices = (_dispatch, _getState, services) => services;
