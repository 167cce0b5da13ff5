import {
  Refusal,
  deletionSchema,
  notFound,
  parse,
  parseEvent,
  toLedgerEvent,
  viewBatch,
  type Batch,
  type BatchView,
  type DeletionInput,
  type EventInput,
  type EventView,
  type LedgerEvent,
} from '@aquafarm/domain';
import type { FarmWrite } from '../farms/farmWrite';
import { DayTotals } from '../feed/dayTotals';
import type { RecordKind } from '../sync/submit';
import { changeLedger } from './changeLedger';
import { LedgerStore } from './ledgerStore';
import { eventOfRow, viewOfEvent, viewOfRow } from './rows';

async function answerWith(write: FarmWrite, event: EventView): Promise<{ event: EventView; batch: BatchView }> {
  const batch = (await write.part(LedgerStore).batch(event.batch_id)) as Batch;
  return { event, batch: viewBatch(batch, write.now, write.tz) };
}

function alreadyReplaced(replacedBy: string | null): Refusal {
  const fate = replacedBy ? 'corrected' : 'deleted';
  return new Refusal('already_replaced', `That event has been ${fate} already.`, { event_id: replacedBy ?? undefined });
}

async function eventToCorrect(write: FarmWrite, id: string): Promise<LedgerEvent> {
  const row = await write.part(LedgerStore).event(id);
  if (!row) throw notFound('event');
  if (row.deleted_at) throw alreadyReplaced(row.replaced_by);
  return eventOfRow(row);
}

/** New events and corrections. */
export const eventRecords: RecordKind<EventInput> = {
  parse: parseEvent,
  anchor: (input) => (input.type === 'stocking' ? ['units', input.payload.unit_id] : ['batches', input.batch_id]),
  ability: 'see_records',

  async prepare(write, inputs) {
    write.part(DayTotals).expect(inputs.filter((input) => input.type === 'feeding'));
    await write.part(LedgerStore).expectEvents(inputs.map((input) => input.client_id));
  },

  async apply(write, access, input) {
    const known = await write.part(LedgerStore).event(input.client_id);
    if (known) return { status: 200, rev: known.rev, answer: () => answerWith(write, viewOfRow(known)) };

    const remove = input.replaces ? await eventToCorrect(write, input.replaces) : undefined;
    const add = toLedgerEvent(input, { user_id: access.user.id, now: write.now, seq: write.rev }, remove);
    const verdict = await changeLedger(write, access, { add, remove }, input);
    return { status: 201, rev: write.rev, answer: () => answerWith(write, viewOfEvent(verdict.add as LedgerEvent)) };
  },
};

export const deletionRecords: RecordKind<DeletionInput> = {
  parse: (body) => parse(deletionSchema, body),
  anchor: (input) => ['events', input.event_id],
  ability: 'manage_batches',

  async apply(write, access, input) {
    const store = write.part(LedgerStore);
    const row = await store.event(input.event_id);
    if (!row) throw notFound('event');
    // Answering "done" would hide that its correction still counts.
    if (row.replaced_by) throw alreadyReplaced(row.replaced_by);
    if (!row.deleted_at) await changeLedger(write, access, { remove: eventOfRow(row) }, input);
    const answer = async (): Promise<unknown> => answerWith(write, viewOfRow((await store.event(row.id)) ?? row));
    return { status: 200, rev: write.rev, answer };
  },
};
