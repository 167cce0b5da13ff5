import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, LoadError, Loading } from '@/components';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useSignOut } from '@/features/sync/hooks/useSignOut';
import { useAppSelector } from '@/store/hooks';
import { useSessionRefresh } from '../useSessionRefresh';
import { OtherFarms } from './OtherFarms';

/** Shows its children once this device has a copy of the chosen farm. */
export function FarmGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const signOut = useSignOut();
  const isLoaded = useAppSelector((state) => state.device.farm?.farm.id === state.session.farmId);
  const failure = useAppSelector((state) => (isLoaded ? null : state.device.failure));
  useSessionRefresh(useAppSelector((state) => state.device.failure?.code === 'not_found'));

  if (isLoaded) return children;
  return (
    <View className="flex-1 justify-center gap-3 bg-page p-4">
      {failure ? (
        <>
          <LoadError error={failure} onRetry={() => void device.sync()} />
          <OtherFarms />
          <Button kind="plain" label={t('accounts.signOut')} onPress={signOut} />
        </>
      ) : (
        <Loading />
      )}
    </View>
  );
}
