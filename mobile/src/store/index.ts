import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import type { OtherTabs } from '../ports/browser';
import type { KeyValueStore } from '../ports/storage';
import { connectionSlice } from './connection';
import { deviceSlice } from './device';
import { draftsSlice } from './drafts';
import { migrate, STORE_VERSION } from './migrations';
import { outboxSlice } from './outbox';
import { runLogSlice } from './runLog';
import { sessionSlice } from './session';
import { tabRelay } from './tabRelay';
import { timelinesSlice } from './timelines';
import { unansweredSlice } from './unanswered';

const reducer = combineSlices(
  connectionSlice,
  deviceSlice,
  draftsSlice,
  outboxSlice,
  runLogSlice,
  sessionSlice,
  timelinesSlice,
  unansweredSlice,
);

const unstored = [connectionSlice.name, timelinesSlice.name];

export function createStore(storage: KeyValueStore, tabs?: OtherTabs) {
  const store = configureStore({
    // With a timeout, a slow disk would be taken for an empty one and overwritten.
    reducer: persistReducer(
      {
        key: 'state',
        version: STORE_VERSION,
        migrate,
        storage,
        blacklist: unstored,
        timeout: 0,
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        tabRelay(tabs, unstored),
      ),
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
