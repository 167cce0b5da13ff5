import { batchesOf, versionsOf, type ShownEvent } from '@aquafarm/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useFarm } from '@/store/hooks';
import { useEventHistoryQuery } from '../store/eventApi';
import { useOutbox } from './useUnsent';

export interface EventRecord {
  /** Oldest first. Empty until the event is known. */
  versions: ShownEvent[];
  codes: Record<string, string>;
  nameOf(userId?: string): string;
  /** Whether a closed batch keeps it from changing. */
  isLocked(event: ShownEvent): boolean;
  error?: unknown;
  retry(): void;
}

/** An event and its versions, from the phone at once and from the server where there is signal. */
export function useEventRecord(batchId: string, eventId: string): EventRecord {
  const { t } = useTranslation();
  const { books, people } = useFarm();
  const { records, userId } = useOutbox();
  const sources = { lines: books[batchId]?.lines ?? [], records, userId };

  // The server knows nothing of a version that is still in the outbox.
  const onDevice = versionsOf(eventId, { ...sources, stored: [] });
  const isStored = ({ id }: ShownEvent): boolean => !records.some(({ body }) => body.client_id === id);
  const storedId = onDevice.some((event) => event.id === eventId && !isStored(event))
    ? onDevice.find(isStored)?.id
    : eventId;
  const query = useEventHistoryQuery(storedId ?? skipToken);
  const history = query.data;

  return {
    versions: versionsOf(eventId, { ...sources, stored: history?.versions ?? [] }),
    codes: { ...books[batchId]?.codes, ...history?.codes },
    nameOf: (id = '') => people[id] ?? history?.people[id] ?? t('events.field.someone'),
    isLocked: (event) => batchesOf(event).some((id) => books[id]?.batch.closed ?? history?.locked),
    error: query.isFetching ? undefined : query.error,
    retry: query.refetch,
  };
}
