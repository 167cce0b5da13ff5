import type { FarmNotification } from '@aquafarm/domain';

/** The notifications that a phone shows outside the app. */
export interface SystemAlerts {
  /** Asks for permission and, if it is given, starts the background check. */
  enable(): Promise<void>;
  isRefused(): Promise<boolean>;
  /** Does nothing without permission. */
  show(alerts: FarmNotification[], farmOnShow: string | null): Promise<void>;
  /** Also for the tap that started the app. It returns the function that stops it. */
  onTap(handler: (alert: FarmNotification) => void): () => void;
}
