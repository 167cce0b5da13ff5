import { placeBefore, reaches, type FarmCopy, type Instant } from '@aquafarm/domain';
import { useEffect } from 'react';
import { useDevice } from '@/features/sync/components/DeviceProvider';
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

/** Fetches stretches that the device lacks, when there is signal. */
export function useLedgerReach(missing: Stretch[]): void {
  const device = useDevice();
  const isOnline = useOnline();
  const latestFirst = [...missing].sort((a, b) => Date.parse(b.from) - Date.parse(a.from));
  const wanted = JSON.stringify(Object.fromEntries(latestFirst.map(({ batchId, from }) => [batchId, from])));
  useEffect(() => {
    if (!isOnline) return;
    for (const [batchId, from] of Object.entries<Instant>(JSON.parse(wanted))) {
      // Without it the form still works, and says that only the server can judge.
      device.fetchBook(batchId, from).catch(() => undefined);
    }
  }, [device, isOnline, wanted]);
}
