import type { ReactNode } from 'react';

export function TraceabilityTab(_props: { batchId: string }): ReactNode {
  return null;
}
