// Plays random entries, corrections and deletions on a ledger, and compares each outcome with the plain model's.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { Broken, addDays, addUp, dayIn } from './plainModel';

/** A ledger under test. `enter` and `remove` give the refusal's code, if there is one. */
export interface Subject {
  tz: string;
  units: string[];
  enter(input: any): Promise<string | undefined>;
  remove(eventId: string): Promise<string | undefined>;
  /** The batch now, as the API gives it. */
  batch(id: string): Promise<any>;
  breachedHarvests(batchId: string): Promise<string[]>;
}

/** East and west of UTC. The three weeks from START take in a clock change in each of the last three. */
export const ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/Oslo',
  'America/Santiago',
  'Pacific/Auckland',
];
const START = Date.parse('2025-03-22T00:00:00Z');
const HOURS = 21 * 24;

const KINDS = { mortality: 8, sampling: 2, split: 3, merge: 3, whole: 1, harvest: 3, recount: 1, health: 2 };

const upTo = (max: number) => fc.noBias(fc.nat(max));
const move = fc.record({
  verb: fc.noBias(fc.constantFrom('enter', 'enter', 'enter', 'enter', 'enter', 'correct', 'delete')),
  kind: fc.noBias(
    fc.constantFrom(...Object.entries(KINDS).flatMap(([kind, times]) => Array<string>(times).fill(kind))),
  ),
  hour: upTo(HOURS),
  pick: upTo(999),
  other: upTo(999),
  size: upTo(999),
});
type Move = typeof move extends fc.Arbitrary<infer Value> ? Value : never;

export const moves = (count: number) => fc.array(move, { minLength: count, maxLength: count });

const instantAt = (hour: number) => new Date(START + hour * 3_600_000).toISOString();

function payloadOf({ kind, hour, other, size }: Move, { tz, units }: Subject, others: string[]): any {
  const count = 1 + (size % 10 ? size % 40 : size);
  const graded = other % 3 ? {} : { avg_weight_g: 1 + other };
  const target_unit_id = units[other % units.length];
  const start = addDays(dayIn(instantAt(hour), tz), (other % 5) - 2);
  return {
    stocking: { unit_id: target_unit_id, species: 'Tilapia', hatchery: 'Sanaga', count: 500 + size, avg_weight_g: 5 },
    mortality: { count, cause: 'unknown' },
    sampling: { sample_count: count, total_weight_g: count * (1 + other) },
    split: { mode: 'split', child_batch_id: randomUUID(), target_unit_id, count: count * 5, ...graded },
    merge: { mode: 'merge', target_batch_id: others[other % others.length], ...(size % 7 ? { count } : {}), ...graded },
    whole: { mode: 'whole', target_unit_id },
    harvest: { count, total_kg: count / 2, final: other % 9 === 0 },
    recount: { count: size % 8 ? size : 0 },
    health: {
      kind: ['treatment', 'vaccine', 'quarantine'][size % 3],
      start,
      ...(other % 8 ? { end: addDays(start, size % 2) } : {}),
      withdrawal_days: size % 5,
    },
  }[kind];
}

function orBroken(events: any[], tz: string) {
  try {
    return addUp(events, tz);
  } catch (error) {
    if (error instanceof Broken) return undefined;
    throw error;
  }
}

const assertClose = (actual: number, expected: number) =>
  assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} is not ${expected}`);

export async function assertAgrees(subject: Subject, events: any[]) {
  const { batches, breaches, allowedOn } = addUp(events, subject.tz);
  const breached: string[] = [];
  for (const [id, { count, weight, unit_id, shares, inherited: _inherited, ...totals }] of batches) {
    const batch = await subject.batch(id);
    const { stocked, moved_in, count_difference, dead, harvested, moved_out } = batch.totals;
    assert.ok(batch.count_current >= 0);
    assert.equal(stocked + moved_in + count_difference, batch.count_current + dead + harvested + moved_out);
    assert.deepEqual({ stocked, moved_in, count_difference, dead, harvested, moved_out }, totals);
    assert.deepEqual([batch.count_current, batch.unit_id], [count, unit_id]);
    assert.equal(batch.hold?.allowed_on, allowedOn(id, new Date().toISOString()));
    assertClose(batch.avg_weight_g, weight);
    assert.equal(batch.origins.length, Object.keys(shares).length);
    for (const origin of batch.origins) assertClose(origin.share_pct, 100 * shares[origin.batch_id]);
    breached.push(...(await subject.breachedHarvests(id)));
  }
  assert.deepEqual(breached.sort(), [...breaches].sort());
}

/** Gives the events that are live at the end, in their order of arrival. */
export async function play(subject: Subject, script: Move[], checkEvery: number): Promise<any[]> {
  const { tz } = subject;
  const stockings = [0, 1].map((n): Move => ({
    verb: 'enter',
    kind: 'stocking',
    hour: n * 30,
    pick: 0,
    other: n,
    size: 400,
  }));
  let events: any[] = [];

  for (const [turn, given] of [...stockings, ...script].entries()) {
    const ids = [...addUp(events, tz).batches.keys()];
    const old = given.verb === 'enter' ? undefined : events[given.pick % events.length];
    // The first batch gets half of the entries, so that its ledger passes several checkpoints.
    const chosen = given.kind === 'stocking' ? randomUUID() : ids[given.pick % 2 ? 0 : (given.pick / 2) % ids.length];
    const batch_id = old?.batch_id ?? chosen;
    const others = ids.filter((id) => id !== batch_id);
    const kind = old ? (old.payload.mode ?? old.type) : given.kind;
    if (!batch_id || (kind === 'merge' && !others.length)) continue;

    const payload = payloadOf({ ...given, kind }, subject, others);
    if (old && kind === 'split') payload.child_batch_id = old.payload.child_batch_id;
    const at = old && given.other % 2 ? old.at : instantAt(given.hour);
    const input = {
      client_id: randomUUID(),
      batch_id,
      type: payload.mode ? 'transfer' : kind,
      at,
      payload,
      replaces: old?.client_id,
    };

    const isDeletion = given.verb === 'delete';
    const next = old
      ? events.flatMap((event) => (event !== old ? [event] : isDeletion ? [] : [input]))
      : [...events, input];
    const model = orBroken(next, tz);
    const refusal = await (isDeletion ? subject.remove(old.client_id) : subject.enter(input));

    if (!old && model?.breaches.has(input.client_id)) assert.equal(refusal, 'harvest_hold');
    else if (!old && refusal === 'same_unit') assert.equal(kind, 'whole');
    else assert.equal(refusal === undefined, model !== undefined, `turn ${turn}, ${given.verb} ${kind}: ${refusal}`);
    if (!refusal) events = next;
    if (turn % checkEvery === 0) await assertAgrees(subject, events);
  }
  await assertAgrees(subject, events);
  return events;
}
