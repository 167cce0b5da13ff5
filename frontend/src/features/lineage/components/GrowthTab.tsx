import type { ReactNode } from 'react';

export function GrowthTab(_props: { batchId: string }): ReactNode {
  return null;
}
