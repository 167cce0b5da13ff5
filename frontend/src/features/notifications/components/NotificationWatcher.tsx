import { NEWEST_UNREAD, type FarmNotification } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { takeCarriedAlert, useOpenNotification } from '../hooks/useOpenNotification';
import { useWording } from '../hooks/useWording';
import { createPollingPush } from '../push/pushService';
import { systemAlerts } from '../push/systemAlerts';
import { notificationApi } from '../store/notificationApi';

/** Announces alerts for as long as a farm is open. */
export function NotificationWatcher(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const userId = useAppSelector((state) => state.session.account?.user.id);
  const farmId = useAppSelector((state) => state.session.farmId);
  const word = useWording();
  const open = useOpenNotification();

  const announce = useEffectEvent((alerts: FarmNotification[]) => {
    store.dispatch(notificationApi.util.invalidateTags(['NewAlerts']));
    const [first] = alerts;
    if (first && alerts.length === 1) {
      const { title, tone } = word(first);
      showToast(title, tone === 'error' ? 'error' : 'info', () => open(first));
    } else {
      // A poll brings only the newest few.
      const words = alerts.length < NEWEST_UNREAD ? 'notifications.several' : 'notifications.atLeast';
      showToast(t(words, { count: alerts.length }), 'error', () => navigation.navigate('Notifications'));
    }
    systemAlerts.show(alerts, farmId).catch(console.warn);
  });

  // The tap that started the app, or that changed the farm, comes before the navigator is ready.
  const follow = useEffectEvent((alert: FarmNotification) => {
    if (alert.user_id === userId) setTimeout(() => open(alert));
  });

  useEffect(() => {
    if (!userId) return;
    const push = createPollingPush(store, userId);
    push.register().catch(console.warn);
    const stops = [push.onReceive((alerts) => announce(alerts)), systemAlerts.onTap((alert) => follow(alert))];
    const carried = takeCarriedAlert();
    if (carried) follow(carried);
    return () => stops.forEach((stop) => stop());
  }, [store, userId]);

  return null;
}
