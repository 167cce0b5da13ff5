import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { signedOut, type SessionState } from '@/features/accounts/store/sessionSlice';
import { now } from '@/services/clock';
import type { Failure } from '@/services/http';
import { Shelf } from '@/services/storage';
import type { AppStore } from '@/store';
import { api, sendAsUser } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { FarmDevice } from '../device/farmDevice';
import { outboxShelf } from '../device/outbox';
import { Pacer } from '../device/pacing';
import { keepPage } from '../keepPage';
import { watchOtherTabs } from '../otherTabs';
import { NO_DEVICE, deviceChanged } from '../store/deviceState';

interface Owner {
  userId: string;
  farmId: string;
}

const NOT_SIGNED_IN: Failure = { code: 'unauthorized', message: 'Sign in first.' };

/** Null where no farm is open. */
export const DeviceContext = createContext<FarmDevice | null>(null);

export function useDevice(): FarmDevice {
  return useContext(DeviceContext) as FarmDevice;
}

function createDevice(store: AppStore, { userId, farmId }: Owner): FarmDevice {
  const isSignedIn = (): boolean => store.getState().session.account?.user.id === userId;
  return new FarmDevice({
    store: AsyncStorage,
    // The token may be renewed, but one user's records never go with another's.
    send: (call) => (isSignedIn() ? sendAsUser(store)(call) : Promise.reject(NOT_SIGNED_IN)),
    server: store.getState().session.server,
    userId,
    farmId,
    now,
    onChange(state) {
      const { session, device: before } = store.getState();
      if (session.farmId !== farmId || !isSignedIn()) return;
      store.dispatch(deviceChanged(state));
      const isNews = before.farm?.rev !== state.farm?.rev || (before.failure && !state.failure);
      if (before.farm && isNews) store.dispatch(api.util.invalidateTags(['Farm']));
    },
  });
}

/** Runs rounds by the clock, and at once on each sign that one may go through. It returns how to stop. */
function keepInStep(device: FarmDevice, store: AppStore, { userId, farmId }: Owner): () => void {
  const { server } = store.getState().session;
  const pacer = new Pacer(() => device.sync().then(() => !device.state.failure));
  // Left to itself, NetInfo tests the network against an outside host. The rounds are the test.
  NetInfo.configure({ reachabilityUrl: `${server}/health`, reachabilityShouldRun: () => false });
  const stopWatchingNetwork = NetInfo.addEventListener(() => pacer.wake());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && pacer.wake());
  const stopWatchingTabs = watchOtherTabs(outboxShelf(AsyncStorage, userId, farmId).prefix, () => {
    void device.rereadOutbox().then(() => device.sync());
  });
  // A save or "Sync now" may go through in the middle of a long pause.
  const stopWatchingRounds = store.subscribe(() => device.state.failure || pacer.recover());
  pacer.wake();
  return () => {
    stopWatchingRounds();
    stopWatchingNetwork();
    appState.remove();
    stopWatchingTabs();
    pacer.stop();
  };
}

/** Signing out in one tab signs out the others, which would else go on showing the farm, and saving it. */
function followSignOut(store: AppStore): () => void {
  const shelf = new Shelf<SessionState>(AsyncStorage);
  return watchOtherTabs(`${shelf.prefix}session`, async () => {
    const [session] = await shelf.read(['session']);
    if (session && !session.account) store.dispatch(signedOut());
  });
}

/** Opens one farm on this device and keeps it in step. Give it a `key` that changes with the user or the farm. */
export function DeviceProvider({ userId, farmId, children }: Owner & { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const [device] = useState(() => createDevice(store, { userId, farmId }));

  useEffect(() => {
    void device.open();
    const stop = keepInStep(device, store, { userId, farmId });
    const stopFollowing = followSignOut(store);
    keepPage();
    return () => {
      stop();
      stopFollowing();
      void device.close();
      store.dispatch(deviceChanged(NO_DEVICE));
      store.dispatch(api.util.resetApiState());
    };
  }, [device, store, userId, farmId]);

  return <DeviceContext.Provider value={device}>{children}</DeviceContext.Provider>;
}
