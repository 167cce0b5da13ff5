import type { Entry, EventInput, EventType, Happening, LedgerEvent } from '@aquafarm/domain';
import type { EventDraft } from '@/features/batches/components/WithEventDraft';

export type EventEntry = Extract<Entry, { path: '/events' }>;

/** An event that a form records. With `original`, it corrects that one. */
export type FormEvent = Happening & { original?: LedgerEvent };

/** The first event is the draft's own. The others come with it, such as the further grades of a grading. */
export function toEntries(
  events: FormEvent[],
  draft: EventDraft<EventType>,
  idFor: (purpose: string) => string,
  reason?: string,
): EventEntry[] {
  return events.map(({ original, ...happening }, n) => {
    if (n === 0) return draft.toEntry(happening, reason) as EventEntry;
    const body = { ...happening, client_id: idFor(`event ${n}`), ...(original && { replaces: original.id, reason }) };
    return { path: '/events', body: body as EventInput, original };
  });
}
