import { configureStore } from '@reduxjs/toolkit';
import { KEY_PREFIX, persistStore } from 'redux-persist';
import type { AppServices, KeyValueStorage } from '../services';
import { createRootReducer } from './rootReducer';
import type { AppStore, ThunkServices } from './types';

/** Resolves once the persisted state has been read. */
export function createAppStore(services: AppServices): Promise<AppStore> {
  // redux-persist swallows write errors, so the latest write of each key is kept for flushSlice.
  const latestWrites = new Map<string, Promise<void>>();
  const storage: KeyValueStorage = {
    getItem: (key) => services.storage.getItem(key),
    removeItem: (key) => services.storage.removeItem(key),
    setItem: (key, value) => {
      const write = services.storage.setItem(key, value);
      latestWrites.set(key, write);
      return write;
    },
  };

  return new Promise((resolve) => {
    const extraArgument: ThunkServices = {
      ...services,
      flushSlice: async (sliceName) => {
        await persistor.flush();
        await latestWrites.get(KEY_PREFIX + sliceName);
      },
    };
    const store = configureStore({
      reducer: createRootReducer(storage),
      middleware: (getDefaultMiddleware) =>
        // Both checks walk the whole state on each action, which is too slow for a school's roster.
        getDefaultMiddleware({
          thunk: { extraArgument },
          serializableCheck: false,
          immutableCheck: false,
        }),
    });
    const persistor = persistStore(store, null, () => resolve(store));
  });
}
