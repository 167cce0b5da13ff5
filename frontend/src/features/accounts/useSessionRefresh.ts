import type { Session } from '@aquafarm/domain';
import { useEffect } from 'react';
import { sendAsUser } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { signedIn } from './store/sessionSlice';

/** Asks which farms the user belongs to: at once, and whenever `occasion` changes. With no signal nothing changes. */
export function useSessionRefresh(occasion?: unknown): void {
  const store = useAppStore();
  useEffect(() => {
    const asked = store.getState().session.account;
    sendAsUser(store)<Session>({ url: '/auth/refresh', method: 'POST' }).then(
      // The user may have signed out, or made a farm, while the answer was on its way.
      (account) => store.getState().session.account === asked && store.dispatch(signedIn({ account })),
      () => undefined,
    );
  }, [store, occasion]);
}
