import type { SystemAlerts } from './types';

/** In a browser, alerts stay inside the app. */
export const systemAlerts: SystemAlerts = {
  enable: async () => {},
  isRefused: async () => false,
  show: async () => {},
  onTap: () => () => {},
};
