import type { FarmNotification, Unread } from '@aquafarm/domain';
import type { AppStore } from '@/store';
import { notificationApi } from '../store/notificationApi';
import { takeUnannounced } from './announced';
import { systemAlerts } from './systemAlerts';

const POLL_MS = 5000;

export interface PushService {
  /** Asks for leave to show system notifications. Alerts are received whatever the answer. */
  register(): Promise<void>;
  /** Hands over each alert once, newest first. It returns the function that stops it. */
  onReceive(handler: (alerts: FarmNotification[]) => void): () => void;
}

/** Push with no vendor: it polls the farm's server, in the same call that feeds the bell. */
export function createPollingPush(store: AppStore, userId: string): PushService {
  const { unread } = notificationApi.endpoints;
  const selectUnread = unread.select();
  return {
    register: () => systemAlerts.enable(),

    onReceive(handler) {
      let last: Unread | undefined;
      let inTurn = Promise.resolve();
      const stopWatching = store.subscribe(() => {
        const { data } = selectUnread(store.getState() as never);
        if (!data || data === last) return;
        last = data;
        inTurn = inTurn
          .then(() => takeUnannounced(userId, data))
          .then((alerts) => (alerts.length ? handler(alerts) : undefined))
          .catch(console.warn);
      });
      const polling = store.dispatch(unread.initiate(undefined, { subscriptionOptions: { pollingInterval: POLL_MS } }));
      return () => {
        stopWatching();
        polling.unsubscribe();
      };
    },
  };
}
