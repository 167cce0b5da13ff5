import type { ReactNode } from 'react';

export function OpenAlerts(): ReactNode {
  return null;
}
