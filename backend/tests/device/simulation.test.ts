// Three phones work on one farm through a network that drops, repeats and delays calls, and are restarted at will.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { recordId, standingsOf, type Entry, type LedgerEvent } from '@aquafarm/domain';
import fc from 'fast-check';
import { addLot, moveInput } from '../../src/feed/__tests__/fixtures';
import { ago, dayAgo, newEmail } from '../../testing/client';
import { startStandIn, type StandIn } from '../../testing/standIn';
import { NO_ANSWER, Phone, correction, deaths, deletion, event, split, stocking } from './phone';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 2) }, (_, n) => n + 1);
const STEPS = 200;

let server: StandIn;
before(async () => (server = await startStandIn()));
after(() => server.close());

class Dice {
  private readonly rolls: number[];

  constructor(seed: number) {
    this.rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 30 });
  }

  below = (limit: number) => this.rolls.pop()! % limit;
  pick = <Item>(items: Item[]) => items[this.below(items.length)];
}

function inventEntry({ farm }: Phone, { below, pick }: Dice): Entry {
  const books = Object.values(farm.books).filter(({ batch }) => !batch.removed);
  const [{ batch, lines }, other] = [pick(books), pick(books).batch];
  const [id, unit_id, lot] = [batch.id, batch.state.unit_id, Object.keys(farm.feed_lots)[0]];
  const [at, count] = [ago(1 + below(20)), 1 + below(Math.ceil(batch.state.count * 0.7) + 1)];
  const line: LedgerEvent = pick(lines);
  return pick<() => Entry>([
    () => deaths(id, at, count),
    () => deaths(id, at, 1),
    () => stocking(unit_id, ago(21), 1000),
    () => split(id, at, unit_id, count),
    () => event(id, 'transfer', at, { mode: 'merge', target_batch_id: other.id, count }),
    () => event(id, 'sampling', at, { sample_count: 1, total_weight_g: 5 + below(9) }),
    () => event(id, 'harvest', at, { count, total_kg: 3 }),
    () => event(id, 'recount', at, { count: 300 + count }),
    () => event(id, 'health', at, { kind: 'vaccine', start: dayAgo(1 + below(20)), withdrawal_days: 4 }),
    () => event(id, 'feeding', at, { feed_lot_id: lot, kg: 1 + below(20) }),
    () => ({ path: '/stock-moves', body: moveInput(lot, 1 + below(9)) }) as Entry,
    () => ({ path: '/readings', body: { client_id: randomUUID(), unit_id, at, ph: 7 } }),
    () => correction(line, 'count' in line.payload ? { count } : { note: 'Checked' }),
    () => (line.type === 'stocking' ? deaths(id, at, 2) : deletion(line)),
  ])();
}

async function simulate(seed: number) {
  const dice = new Dice(seed);
  const farm = await (await server.signIn()).newFarm();
  await Promise.all([farm.stock(ago(30), 1000, 5), addLot(farm, 30)]);
  const phones = [];
  for (let n = 0; n < 3; n += 1) {
    const { session } = await server.signIn(newEmail());
    const member = {
      id: randomUUID(),
      farm_id: farm.id,
      user_id: session.user.id,
      profile: 'admin',
      active: 1,
    } as const;
    await server.context.db.insertInto('memberships').values(member).execute();
    phones.push(await Phone.of({ ...farm, session } as typeof farm));
  }

  /** Calls that the phone gave up on, and that reach the server later. */
  const delayed: (() => Promise<unknown>)[] = [];
  for (const phone of phones) {
    phone.network = async (call, send) => {
      const fate = dice.pick(['lost', 'reply lost', 'repeated', 'delayed', ...Array(8).fill('through')]);
      if (fate === 'delayed') delayed.push(() => send(call));
      if (fate === 'repeated' || fate === 'reply lost') await send(call);
      return fate === 'through' || fate === 'repeated' ? send(call) : Promise.reject(NO_ANSWER);
    };
  }

  /** What each phone said it had kept. A slip that was mended in the outbox is known by its first id. */
  const promised = new Map<string, Entry>();
  for (let step = 0; step < STEPS; step += 1) {
    const phone = dice.pick(phones);
    const roll = dice.below(20);
    if (roll === 0) await phone.start();
    else if (roll < 4) await phone.signal(!phone.hasSignal);
    else if (roll === 4) await phone.device.resend(phone.records.map(recordId));
    else if (roll === 5) await delayed.splice(dice.below(delayed.length || 1), 1)[0]?.();
    else {
      const entry = inventEntry(phone, dice);
      const slip = 'original' in entry && phone.records.find((record) => recordId(record) === entry.original?.id);
      const { status } = await phone.enter(entry);
      const wasFolded =
        slip &&
        !phone.records.some((record) => recordId(record) === recordId(entry)) &&
        !phone.calls.some((call) => JSON.stringify(call).includes(recordId(entry)));
      if (status !== 'refused' && !wasFolded) promised.set(recordId(entry), entry);
      if (status !== 'refused' && wasFolded && entry.path === '/event-deletions') promised.delete(recordId(slip));
      await phone.sync();
    }
  }

  for (const call of delayed) await call();
  for (const phone of [...phones, ...phones]) {
    phone.network = (call, send) => send(call);
    await phone.signal(true);
  }
  return { farm, phones, promised };
}

let runsWithRed = 0;
for (const seed of SEEDS) {
  test(`three phones end with each record stored once or red, and agree with the server (seed ${seed})`, async () => {
    const { farm, phones, promised } = await simulate(seed);
    const { db } = server.context;
    const left = phones.flatMap((phone) => standingsOf(phone.records));
    assert.deepEqual(
      left.filter(({ status }) => status === 'pending'),
      [],
    );
    const unsent = new Set(left.map(({ record }) => recordId(record)));

    const events = await db.selectFrom('events').selectAll().where('farm_id', '=', farm.id).execute();
    const moves = await db.selectFrom('stock_moves').selectAll().where('farm_id', '=', farm.id).execute();
    const readings = await db.selectFrom('readings').selectAll().where('farm_id', '=', farm.id).execute();
    const rows: { id: string; client_id?: string | null }[] = [
      ...events,
      ...moves.filter(({ kind }) => kind !== 'feeding'),
      ...readings,
    ];
    for (const [id, entry] of promised) {
      const copies =
        entry.path === '/event-deletions'
          ? events.filter((row) => row.id === entry.body.event_id && row.deleted_at)
          : rows.filter((row) => (row.client_id ?? row.id) === id);
      assert.ok(copies.length === 1 || (copies.length === 0 && unsent.has(id)), JSON.stringify(entry));
    }
    assert.ok(rows.length > 40, `${rows.length} stored records prove little`);
    if (unsent.size > 0) runsWithRed += 1;

    const fresh = (await Phone.of(farm)).farm;
    const figures = ({ books, feed_lots, units }: typeof fresh) => {
      return {
        feed_lots,
        units,
        books: Object.fromEntries(Object.entries(books).filter(([, book]) => !book.batch.removed)),
      };
    };
    for (const phone of phones) {
      assert.deepEqual(figures(phone.farm), figures(fresh));
      assert.deepEqual(figures((await phone.start()).farm), figures(fresh));
    }
    const [lot] = Object.values(fresh.feed_lots);
    assert.equal(
      lot.kg_on_hand * 1000,
      moves.reduce((sum, { grams }) => sum + grams, 0),
    );
  });
}

test('most of those runs end with a red record, so they prove something about refusals', () => {
  assert.ok(runsWithRed > SEEDS.length / 2, `${runsWithRed} of ${SEEDS.length} did`);
});
