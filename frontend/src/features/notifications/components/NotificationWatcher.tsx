import type { ReactNode } from 'react';

export function NotificationWatcher(): ReactNode {
  return null;
}
