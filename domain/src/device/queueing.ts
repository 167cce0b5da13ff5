import type { Instant } from '../days';
import type { RefusalBody } from '../refusal';
import { waitingRecords } from './dependencies';
import { isInCopy, type Overlay } from './overlay';
import { isOnlyHere, originalOf, recordId, sameBody, type Entry, type OutboxRecord } from './records';
import { tryRecord, type Trial } from './trial';

/** An outbox as the rules of entry see it. */
export interface Queue {
  records: OutboxRecord[];
  /** Also finds a record that was delivered, and has left, since the app started. */
  find(id: string): OutboxRecord | undefined;
}

/** How entries change the outbox. `awaited` are the ids whose verdicts answer them. */
export interface Plan {
  put: OutboxRecord[];
  remove: string[];
  awaited: string[];
}

export interface RefusedEntry {
  refusal: RefusalBody;
  /** Which of the entries. */
  index: number;
}

const TOO_LATE: RefusalBody = { code: 'already_replaced', message: 'That entry has gone to the server already.' };

/** The clock keeps two tabs' records in order, and a clock that is set back changes nothing. */
function nextOrder(records: OutboxRecord[], now: Instant): number {
  return Math.max(Date.parse(now), (records.at(-1)?.order ?? 0) + 1);
}

/** The outbox's records after a plan, in the order of sending. */
export function applyPlan(records: OutboxRecord[], { put, remove }: Omit<Plan, 'awaited'>): OutboxRecord[] {
  const replaced = new Set([...remove, ...put.map(recordId)]);
  return [...records.filter((record) => !replaced.has(recordId(record))), ...put].sort(
    (a, b) => a.order - b.order || (recordId(a) < recordId(b) ? -1 : 1),
  );
}

/** The queued event that an entry corrects or deletes, if the server surely does not have it. */
function draftBehind(queue: Queue, entry: Entry): (OutboxRecord & { path: '/events' }) | undefined {
  const original = originalOf(entry);
  const target = original && queue.find(original.id);
  return target?.path === '/events' && isOnlyHere(target) ? target : undefined;
}

/** Judges entries, one on top of the other. It stops at the first refusal. */
export function tryEntries(overlay: Overlay, queue: Queue, entries: Entry[], now: Instant): Trial[] {
  // An entry that is queued already is judged in its own place, and not on top of itself.
  const ids = new Set(entries.map(recordId));
  const place = queue.records.findIndex((record) => ids.has(recordId(record)) && !record.refusal);
  let { farm } = overlay.lay(place < 0 ? queue.records : queue.records.slice(0, place));
  const { profile } = farm;

  const trials: Trial[] = [];
  for (const entry of entries) {
    const { stored_rev } = queue.find(recordId(entry)) ?? {};
    const record = { ...entry, entered_at: now, order: nextOrder(queue.records, now) + trials.length };
    // Anyone may mend their own slip before it has left the phone.
    const rights = draftBehind(queue, entry) ? 'admin' : profile;
    const trial: Trial = isInCopy(overlay.copy, { ...record, stored_rev })
      ? { outcome: 'fits', after: farm }
      : tryRecord({ ...farm, profile: rights }, record, overlay.userId);
    if (trial.outcome === 'fits') farm = { ...trial.after, profile };
    trials.push(trial.outcome === 'fits' ? { ...trial, after: farm } : trial);
    if (trial.outcome === 'refused') break;
  }
  return trials;
}

/** Red records go again from the end of the queue, behind whatever was entered to make them fit, with all that waits. */
export function requeue(records: OutboxRecord[], mended: OutboxRecord[], now: Instant): OutboxRecord[] {
  const ids = new Set(mended.map(recordId));
  const waiting = waitingRecords(records);
  const freed = records.filter((record) => {
    const red = waiting.get(recordId(record));
    return red && ids.has(recordId(red)) && !ids.has(recordId(record));
  });
  const next = nextOrder(records, now);
  return [...mended, ...freed].map(({ refusal: _refusal, ...record }, n) => ({ ...record, order: next + n }));
}

/** New and mended entries go to the end. A changed pending one keeps its place. */
function planAsGiven(queue: Queue, entries: Entry[], now: Instant): Plan {
  const [inPlace, atEnd] = [[] as OutboxRecord[], [] as OutboxRecord[]];
  for (const entry of entries) {
    const known = queue.find(recordId(entry));
    const record = { ...entry, entered_at: now, order: known?.order ?? 0 };
    if (!known || known.refusal) atEnd.push(record);
    else if (isOnlyHere(known)) inPlace.push(record);
  }
  return { put: [...inPlace, ...requeue(queue.records, atEnd, now)], remove: [], awaited: entries.map(recordId) };
}

/** The same, but an entry that corrects or deletes a draft rewrites or drops it, and the server never sees the slip. */
function planFolded(queue: Queue, entries: Entry[], now: Instant): Plan {
  const remove: string[] = [];
  const folded = entries.flatMap((entry): Entry[] => {
    const draft = draftBehind(queue, entry);
    if (draft && entry.path === '/events') {
      const { client_id, replaces, reason } = draft.body;
      return [{ ...entry, body: { ...entry.body, client_id, replaces, reason }, original: draft.original }];
    }
    // Dropping a correction would bring back the event that it corrects.
    if (!draft || draft.original) return [entry];
    remove.push(recordId(draft));
    return [];
  });
  return { ...planAsGiven(queue, folded, now), remove };
}

/** Why a plan that changes the middle of the queue would leave a record uncounted, if it would. */
function harmOf(overlay: Overlay, queue: Queue, plan: Plan): RefusalBody | undefined {
  const isInPlace = (record: OutboxRecord): boolean => queue.find(recordId(record))?.order === record.order;
  if (!plan.remove.length && !plan.put.some(isInPlace)) return undefined;
  const before = overlay.lay(queue.records);
  const after = overlay.lay(applyPlan(queue.records, plan));
  for (const [id, misfit] of after.misfits) {
    const harmed = queue.find(id);
    if (!harmed || harmed.refusal || before.misfits.has(id)) continue;
    if (misfit.outcome === 'refused' && (harmed.path !== '/events' || plan.awaited.includes(id))) return misfit.refusal;
    if (harmed.path !== '/events' || plan.awaited.includes(id)) continue;
    const { type: event_type, at: event_at, batch_id } = harmed.body;
    const message = `The ${event_type} of ${event_at} would no longer hold.`;
    return { code: 'breaks_later_event', message, event_id: id, event_type, event_at, batch_id };
  }
  return undefined;
}

/** Judges entries and works out how to queue them. With no copy of the farm, only the server can judge. */
export function planEntries(
  overlay: Overlay | null,
  queue: Queue,
  entries: Entry[],
  now: Instant,
): Plan | RefusedEntry {
  const index = entries.findIndex((entry) => {
    const known = queue.find(recordId(entry));
    return known && !isOnlyHere(known) && !sameBody(known, entry);
  });
  if (index >= 0) return { refusal: TOO_LATE, index };
  const asGiven = planAsGiven(queue, entries, now);
  if (!overlay) return asGiven;

  const trials = tryEntries(overlay, queue, entries, now);
  const last = trials.at(-1);
  if (last?.outcome === 'refused') return { refusal: last.refusal, index: trials.length - 1 };
  const folded = entries.some((entry) => draftBehind(queue, entry)) && planFolded(queue, entries, now);
  if (folded && !harmOf(overlay, queue, folded)) return folded;
  const refusal = harmOf(overlay, queue, asGiven);
  return refusal ? { refusal, index: 0 } : asGiven;
}
