import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppState, AppStore } from '@/store';
import { useAppStore } from '@/store/hooks';

/** A view of the store that can be held at one state. */
function pausable(store: AppStore): { view: AppStore; setPaused(isPaused: boolean): void } {
  const listeners = new Set<() => void>();
  let held: AppState | null = null;
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    const stop = store.subscribe(() => held || listener());
    return () => {
      listeners.delete(listener);
      stop();
    };
  };
  return {
    view: { ...store, subscribe, getState: () => held ?? store.getState() },
    setPaused(isPaused) {
      held = isPaused ? store.getState() : null;
      for (const listener of listeners) listener();
    },
  };
}

/** Screens stay mounted under the one in view. This keeps each save from drawing them all again, until they show. */
export function RestWhenHidden({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [{ view, setPaused }] = useState(() => pausable(store));
  useLayoutEffect(() => setPaused(!isFocused), [setPaused, isFocused]);
  return <Provider store={view}>{children}</Provider>;
}
