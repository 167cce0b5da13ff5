import { recordId as idOf, type OutboxRecord, type SyncPath } from '@aquafarm/domain';
import { useState } from 'react';
import { newId } from '@/services/ids';
import { useAppStore } from '@/store/hooks';

interface Queued<Path> {
  /** One for the life of the form, so that saving again can never record twice. */
  clientId: string;
  /** The queued record that the form mends, as it stood when the form opened. */
  record?: Extract<OutboxRecord, { path: Path }>;
}

export function useQueuedRecord<Path extends SyncPath>(path: Path, recordId?: string): Queued<Path> {
  const store = useAppStore();
  const [queued] = useState(() => {
    const record = store.getState().device.records.find((item) => item.path === path && idOf(item) === recordId);
    return { clientId: record ? idOf(record) : newId(), record } as Queued<Path>;
  });
  return queued;
}
