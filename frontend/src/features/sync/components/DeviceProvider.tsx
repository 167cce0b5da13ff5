import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { now } from '@/services/clock';
import { api, sendAsUser } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { FarmDevice } from '../device/farmDevice';
import { NO_DEVICE, deviceChanged } from '../store/deviceState';

const POLL_MS = 5000;

const DeviceContext = createContext<FarmDevice | null>(null);

export function useDevice(): FarmDevice {
  return useContext(DeviceContext) as FarmDevice;
}

/** Opens one farm on this device and keeps it in step. Give it a `key` that changes with the user or the farm. */
export function DeviceProvider({
  userId,
  farmId,
  children,
}: {
  userId: string;
  farmId: string;
  children: ReactNode;
}): ReactElement {
  const store = useAppStore();
  const [device] = useState(
    () =>
      new FarmDevice({
        store: AsyncStorage,
        send: sendAsUser(store),
        userId,
        farmId,
        now,
        onChange(state) {
          const { session, device: before } = store.getState();
          if (session.farmId !== farmId || session.account?.user.id !== userId) return;
          store.dispatch(deviceChanged(state));
          const isNews = before.farm?.rev !== state.farm?.rev || (before.failure && !state.failure);
          if (before.farm && isNews) store.dispatch(api.util.invalidateTags(['Farm']));
        },
      }),
  );

  useEffect(() => {
    const opened = device.open();
    const sync = (): void => void opened.then(() => device.sync());
    NetInfo.configure({
      reachabilityUrl: `${store.getState().session.server}/health`,
      reachabilityShouldRun: () => false,
    });
    const stopWatchingNetwork = NetInfo.addEventListener(sync);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && sync());
    const timer = setInterval(sync, POLL_MS);
    sync();
    return () => {
      stopWatchingNetwork();
      appState.remove();
      clearInterval(timer);
      store.dispatch(deviceChanged(NO_DEVICE));
      store.dispatch(api.util.resetApiState());
    };
  }, [device, store]);

  return <DeviceContext.Provider value={device}>{children}</DeviceContext.Provider>;
}
