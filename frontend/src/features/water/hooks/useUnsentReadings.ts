import type { OutboxRecord } from '@aquafarm/domain';
import { useMemo } from 'react';
import { useAppSelector } from '@/store/hooks';

export type ReadingRecord = Extract<OutboxRecord, { path: '/readings' }>;

/** A unit's pending readings and all refused ones, whose unit may be gone. Newest first. */
export function useUnsentReadings(unitId: string): ReadingRecord[] {
  const records = useAppSelector((state) => state.device.records);
  return useMemo(
    () =>
      records
        .filter((record) => record.path === '/readings')
        .filter((record) => record.refusal || (record.body.unit_id === unitId && !record.stored_rev))
        .sort((a, b) => b.body.at.localeCompare(a.body.at)),
    [records, unitId],
  );
}
