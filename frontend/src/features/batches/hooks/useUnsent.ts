import { batchesOf, type OutboxRecord } from '@aquafarm/domain';
import { useMemo } from 'react';
import { useAppSelector } from '@/store/hooks';

export interface Unsent {
  pending: number;
  red: number;
}

const NONE: Unsent = { pending: 0, red: 0 };

function batchesNamedBy(record: OutboxRecord): string[] {
  if (record.path === '/events') return batchesOf(record.body);
  return record.path === '/event-deletions' ? batchesOf(record.original) : [];
}

/** The records on this device, and whose they are. */
export function useOutbox(): { records: OutboxRecord[]; userId: string } {
  const records = useAppSelector((state) => state.device.records);
  return { records, userId: useAppSelector((state) => state.session.account?.user.id ?? '') };
}

/** Counts, for any batch, its entries that the server has not stored. */
export function useUnsent(): (batchId: string) => Unsent {
  const { records } = useOutbox();
  return useMemo(() => {
    const counts = new Map<string, Unsent>();
    for (const record of records.filter(({ stored_rev }) => stored_rev === undefined)) {
      for (const id of batchesNamedBy(record)) {
        const { pending, red } = counts.get(id) ?? NONE;
        counts.set(id, record.refusal ? { pending, red: red + 1 } : { pending: pending + 1, red });
      }
    }
    return (batchId) => counts.get(batchId) ?? NONE;
  }, [records]);
}
