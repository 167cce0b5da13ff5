import { signedOut } from '@/features/accounts/store/sessionSlice';
import { sendAsUser } from '@/store/api';
import { useAppStore } from '@/store/hooks';

/** It is also used where no farm is open. */
export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  return async () => {
    sendAsUser(store)({ url: '/auth/signout', method: 'POST' }).catch(() => undefined);
    store.dispatch(signedOut());
  };
}
