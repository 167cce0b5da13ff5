import AsyncStorage from '@react-native-async-storage/async-storage';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';
import { signedOut } from '@/features/accounts/store/sessionSlice';
import { sendAsUser } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { DeviceContext } from '../components/DeviceProvider';
import { allCopies } from '../device/copyShelf';
import { outboxShelf } from '../device/outbox';

/** Warns of the user's unsent records in any farm, keeps those, and clears the rest. It works where no farm is open. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const device = useContext(DeviceContext);
  return async () => {
    const user = store.getState().session.account?.user;
    if (!user) return;
    const { length: count } = await outboxShelf(AsyncStorage, user.id)
      .names()
      .catch(() => []);
    const question = {
      title: t('sync.signOut.title', { count }),
      body: t('sync.signOut.body', { count, email: user.email }),
      yes: t('sync.signOut.yes'),
      danger: true,
    };
    if (count && !(await confirm(question))) return;

    await device?.close();
    await allCopies(AsyncStorage)
      .clear()
      .catch(() => undefined);
    sendAsUser(store)({ url: '/auth/signout', method: 'POST' }).catch(() => undefined);
    store.dispatch(signedOut());
  };
}
