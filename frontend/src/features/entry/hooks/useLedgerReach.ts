import { placeBefore, reaches, type FarmCopy, type Instant } from '@aquafarm/domain';
import { useEffect } from 'react';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { Pacer } from '@/features/sync/device/pacing';
import { useOnline } from '@/store/hooks';

/** A batch's ledger from an instant on. */
export interface Stretch {
  batchId: string;
  from: Instant;
}

export function isOnDevice({ books }: FarmCopy, { batchId, from }: Stretch): boolean {
  const book = books[batchId];
  return book !== undefined && reaches(book, placeBefore(from));
}

/** Fetches stretches that the device lacks, when there is signal. Till then, only the server can judge the entry. */
export function useLedgerReach(missing: Stretch[]): void {
  const device = useDevice();
  const isOnline = useOnline();
  const latestFirst = [...missing].sort((a, b) => Date.parse(b.from) - Date.parse(a.from));
  const wanted = JSON.stringify(Object.fromEntries(latestFirst.map(({ batchId, from }) => [batchId, from])));
  useEffect(() => {
    if (!isOnline) return;
    const stretches = Object.entries<Instant>(JSON.parse(wanted));
    // A gap in the signal between two rounds never shows as offline, so these calls need a backoff of their own.
    const pacer = new Pacer(async (): Promise<boolean> => {
      const calls = await Promise.allSettled(stretches.map(([batchId, from]) => device.fetchBook(batchId, from)));
      const hasAll = calls.every(({ status }) => status === 'fulfilled');
      if (hasAll) pacer.stop();
      return hasAll;
    });
    pacer.wake();
    return () => pacer.stop();
  }, [device, isOnline, wanted]);
}
