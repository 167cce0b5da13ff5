import type { Entry, FarmCopy } from '@aquafarm/domain';
import { useMemo } from 'react';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { previewOf, type Preview } from '../preview';
import { useLedgerReach } from './useLedgerReach';

/** Judges entries again whenever they or the farm change, and fetches the ledger that this takes. Null for none. */
export function usePreview(entries: Entry[], farm: FarmCopy): Preview | null {
  const device = useDevice();
  const text = JSON.stringify(entries);
  const preview = useMemo(() => {
    const judged: Entry[] = JSON.parse(text);
    return judged.length ? previewOf(farm, judged, device.preview(judged)) : null;
  }, [device, farm, text]);
  useLedgerReach(preview?.missing ?? []);
  return preview;
}
