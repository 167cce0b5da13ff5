import type { FarmNotification, Unread } from '@aquafarm/domain';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { i18next } from '@/i18n';
import { createFormat } from '@/i18n/format';
import { openStore } from '@/store';
import { sendAsUser } from '@/store/api';
import { wordNotification } from '../wording';
import { takeUnannounced } from './announced';
import type { SystemAlerts } from './types';

const CHANNEL = 'alerts';
const CHECK_TASK = 'check-for-alerts';
const CHECK_EVERY_MINUTES = 15;

const isPermitted = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export const systemAlerts: SystemAlerts = {
  async enable() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18next.t('notifications.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const known = await Notifications.getPermissionsAsync();
    const { granted } = !known.granted && known.canAskAgain ? await Notifications.requestPermissionsAsync() : known;
    if (granted) await BackgroundTask.registerTaskAsync(CHECK_TASK, { minimumInterval: CHECK_EVERY_MINUTES });
  },

  isRefused: async () => (await Notifications.getPermissionsAsync()).status === 'denied',

  async show(alerts, farmOnShow) {
    if (!(await isPermitted())) return;
    // The wording has days and no times, so the zone plays no part.
    const format = createFormat(i18next.language, 'UTC');
    for (const alert of [...alerts].reverse()) {
      const { title, body } = wordNotification(alert, i18next.t, format, farmOnShow);
      const content = { title, body, sound: true, data: { alert } };
      await Notifications.scheduleNotificationAsync({ identifier: alert.id, content, trigger: { channelId: CHANNEL } });
    }
  },

  onTap(handler) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const alert = response?.notification.request.content.data?.alert;
      if (!alert) return;
      Notifications.clearLastNotificationResponse();
      handler(alert as FarmNotification);
    };
    follow(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(follow);
    return () => listener.remove();
  },
};

async function checkInBackground(): Promise<void> {
  const store = await openStore();
  const { account, farmId } = store.getState().session;
  if (!account) return;
  const unread = await sendAsUser(store)<Unread>({ url: '/notifications/unread' });
  await systemAlerts.show(await takeUnannounced(account.user.id, unread), farmId);
}

// Both stand at the top level, because the system may start the app with no screen.
TaskManager.defineTask(CHECK_TASK, () =>
  checkInBackground().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);
// While the app is in front, its toast is the banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});
