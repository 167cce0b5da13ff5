import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { sessionSlice, type SessionState } from '@/features/accounts/store/sessionSlice';
import { deviceReducer } from '@/features/sync/store/deviceState';
import { i18next } from '@/i18n';
import { Shelf } from '@/services/storage';
import { showToast } from '@/services/toast';
import { api } from './api';

const reducer = combineReducers({
  session: sessionSlice.reducer,
  device: deviceReducer,
  [api.reducerPath]: api.reducer,
});

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, unknown, UnknownAction>;
export type AppStore = EnhancedStore<AppState> & { dispatch: AppDispatch };

export function createStore(preloadedState?: Partial<AppState>): AppStore {
  return configureStore({
    reducer,
    preloadedState,
    // Both checks would walk the whole copy of the farm on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
  });
}

/** The store, with the session as it was left. From here on the session is saved whenever it changes. */
export async function openStore(): Promise<AppStore> {
  const shelf = new Shelf<SessionState>(AsyncStorage);
  const [session] = await shelf.read(['session']);
  const store = createStore(session && { session });
  let saved = store.getState().session;
  await i18next.changeLanguage(saved.language);
  store.subscribe(() => {
    const current = store.getState().session;
    if (current === saved) return;
    if (current.language !== saved.language) void i18next.changeLanguage(current.language);
    saved = current;
    shelf.write([['session', current]]).catch(() => showToast(i18next.t('refusals.code.storage_full'), 'error'));
  });
  return store;
}
