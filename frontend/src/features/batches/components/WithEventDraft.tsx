import type { Entry, EventInput, EventType, Happening, LedgerEvent } from '@aquafarm/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components';
import { useQueuedRecord } from '@/hooks/useQueuedRecord';
import type { EventFormParams } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { useEventQuery } from '../store/eventApi';

/** What an event form starts from. */
export interface EventDraft<Type extends EventType> {
  /** The id that the entry will have. */
  clientId: string;
  /** The values to show: those of the record being mended, or of the event being corrected. */
  start?: Happening<Type>;
  /** The reason given so far for a correction. */
  reason?: string;
  /** The event being corrected. */
  original?: LedgerEvent<Type>;
  /** The entry that saves the form. */
  toEntry(happening: Happening<Type>, reason?: string): Entry;
}

interface Props<Type extends EventType> {
  params?: EventFormParams;
  children(draft: EventDraft<Type>): ReactNode;
}

/** Lets one form make a new event, correct a stored one, and mend one that is still queued. */
export function WithEventDraft<Type extends EventType>({ params = {}, children }: Props<Type>): ReactNode {
  const { batchId = '', eventId, recordId } = params;
  const store = useAppStore();
  const { clientId, record } = useQueuedRecord('/events', recordId);
  const [onDevice] = useState(() =>
    store.getState().device.farm?.books[batchId]?.lines.find(({ id }) => id === eventId),
  );
  const query = useEventQuery(eventId && !record && !onDevice ? eventId : skipToken);

  const show = (original?: LedgerEvent): ReactNode =>
    children({
      clientId,
      start: (record?.body ?? original) as Happening<Type> | undefined,
      reason: record?.body.reason,
      original: original as LedgerEvent<Type> | undefined,
      toEntry: (happening, reason) => {
        const body = { ...happening, client_id: clientId, ...(original && { replaces: original.id, reason }) };
        return { path: '/events', body: body as EventInput, original };
      },
    });

  if (record || onDevice || !eventId) return show(record ? record.original : onDevice);
  return <QueryView query={query}>{show}</QueryView>;
}
