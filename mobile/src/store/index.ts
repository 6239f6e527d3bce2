import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStore } from '../ports/storage';
import { connectionSlice } from './connection';
import { deviceSlice } from './device';
import { draftsSlice } from './drafts';
import { outboxSlice } from './outbox';
import { sessionSlice } from './session';
import { timelinesSlice } from './timelines';

const reducer = combineSlices(
  connectionSlice,
  deviceSlice,
  draftsSlice,
  outboxSlice,
  sessionSlice,
  timelinesSlice,
);

export function createStore(storage: KeyValueStore) {
  const store = configureStore({
    // With a timeout, a slow disk would be taken for an empty one and overwritten.
    reducer: persistReducer(
      {
        key: 'state',
        version: 1,
        storage,
        blacklist: [connectionSlice.name, timelinesSlice.name],
        timeout: 0,
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }),
  });
  let onRestored: () => void;
  const restored = new Promise<void>(resolve => (onRestored = resolve));
  return {
    store,
    restored,
    persistor: persistStore(store, null, () => onRestored()),
  };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppState = ReturnType<typeof reducer>;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
