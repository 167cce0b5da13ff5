import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppState, AppStore } from '@/store';
import { useAppStore } from '@/store/hooks';

/** Holds a screen at the state that it shows, and returns how to let go. */
type Rest = () => () => void;

/** A view of the store that stands still for as long as anything holds it. */
function restingView(store: AppStore): { view: AppStore; rest: Rest } {
  const listeners = new Set<() => void>();
  let held: AppState | null = null;
  let holders = 0;
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    const stop = store.subscribe(() => held || listener());
    return () => {
      listeners.delete(listener);
      stop();
    };
  };
  const letGo = (): void => {
    if (--holders) return;
    held = null;
    for (const listener of listeners) listener();
  };
  return {
    view: { ...store, subscribe, getState: () => held ?? store.getState() },
    rest() {
      holders += 1;
      held ??= store.getState();
      return letGo;
    },
  };
}

const RestContext = createContext<Rest>(() => () => undefined);

export const useRest = (): Rest => useContext(RestContext);

/** Screens stay mounted under the one in view. This keeps each save from drawing them all again, until they show. */
export function RestWhenHidden({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [{ view, rest }] = useState(() => restingView(store));
  useLayoutEffect(() => (isFocused ? undefined : rest()), [rest, isFocused]);
  return (
    <Provider store={view}>
      <RestContext.Provider value={rest}>{children}</RestContext.Provider>
    </Provider>
  );
}
