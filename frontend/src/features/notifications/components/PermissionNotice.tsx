import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { Notice } from '@/components';
import { systemAlerts } from '../push/systemAlerts';

/** Shows while the phone refuses system notifications. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const [isRefused, setRefused] = useState(false);
  useEffect(() => {
    const look = (): void => void systemAlerts.isRefused().then(setRefused, console.warn);
    look();
    const comingBack = AppState.addEventListener('change', look);
    return () => comingBack.remove();
  }, []);
  if (!isRefused) return null;
  const action = { label: t('notifications.openSettings'), onPress: () => Linking.openSettings() };
  return <Notice icon="notifications-off-outline" text={t('notifications.refused')} action={action} />;
}
