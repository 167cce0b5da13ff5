import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tryRecord, type Entry, type FarmCopy } from '../../device';
import { stockCover } from '../cover';
import { kgLeft, lotToUse, rationAt } from '../feedDay';
import type { FeedLot } from '../stock';

const [TODAY, NOW] = ['2026-05-10', '2026-05-10T12:00:00.000Z'];
const TABLE = {
  ...{ id: 't', farm_id: 'f', species: 'Tilapia', deleted: false },
  rows: [{ min_g: 1, max_g: 10, rate_pct: 5, product: 'Starter' }],
};

function lot(id: string, kg_on_hand: number, expiry = '2026-12-01', product = 'Starter'): FeedLot {
  return { id, farm_id: 'f', product, pellet_mm: 1, cost_per_kg: 2, kg_on_hand, expiry };
}

/** A phone with no signal, and a batch that the table feeds 2.5 kg a day. */
function phone(stock: FeedLot) {
  const farm = { id: 'f', name: 'Farm', country: 'CM', region: null, tz: 'UTC', created_at: NOW };
  const blank = { rev: 1, farm, profile: 'admin' as const, people: {}, units: {}, books: {} };
  let copy: FarmCopy = { ...blank, feed_lots: { [stock.id]: stock }, feed_tables: { t: TABLE } };
  let order = 0;
  const enter = (path: string, body: object, original?: unknown) => {
    const entry = { path, body: { client_id: `r${++order}`, ...body }, original } as Entry;
    const trial = tryRecord(copy, { ...entry, order, entered_at: NOW }, 'user');
    if (trial.outcome === 'fits') copy = trial.after;
    return trial.outcome === 'refused' ? trial.refusal.code : trial.outcome;
  };
  const payload = { unit_id: 'u', species: 'Tilapia', count: 10_000, avg_weight_g: 5, hatchery: 'H' };
  enter('/events', { batch_id: 'b', type: 'stocking', at: '2026-05-01T00:00:00.000Z', payload });
  const feed = (kg: number, more = {}, feed_lot_id = stock.id) =>
    enter('/events', { batch_id: 'b', type: 'feeding', at: NOW, payload: { feed_lot_id, kg }, ...more });
  return { enter, feed, book: () => copy.books.b!, onHand: () => copy.feed_lots[stock.id]!.kg_on_hand };
}

test('pending feedings, receipts and deletions move the stock on the phone', () => {
  const { enter, feed, book, onHand } = phone(lot('a', 0.3));
  assert.deepEqual([feed(0.1), feed(0.2), feed(0.001), onHand()], ['fits', 'fits', 'insufficient_stock', 0]);
  assert.equal(enter('/stock-moves', { feed_lot_id: 'a', kind: 'adjust', kg: -1 }), 'insufficient_stock');
  enter('/stock-moves', { feed_lot_id: 'a', kind: 'receipt', kg: 1 });
  enter('/event-deletions', {}, book().lines.at(-1));
  assert.equal(onHand(), 1.2);
  assert.equal(feed(1, {}, 'not on this phone'), 'unknown');
});

test('the phone asks about too much feed and about an expired lot', () => {
  const { feed } = phone(lot('a', 20));
  assert.deepEqual([feed(2), feed(1.76), feed(1.76, { confirm: true })], ['fits', 'needs_confirmation', 'fits']);
  assert.equal(phone(lot('a', 20, '2026-05-09')).feed(1), 'needs_confirmation');
});

test('what is left of a ration is weighable, and never below nothing', () => {
  const ration = rationAt([TABLE], phone(lot('a', 1)).book(), NOW, 'UTC')!;
  assert.deepEqual([kgLeft(ration, 0), kgLeft(ration, 1000), kgLeft(ration, 3000)], [2.5, 1.5, 0]);
  assert.equal(kgLeft({ ...ration, kg: 12.3456 }, 0), 12.3);
  assert.equal(kgLeft({ ...ration, kg: 12.3456 }, 12_300), 0);
});

test('the lot to use is the good one of the product that expires first', () => {
  const [expired, other] = [lot('expired', 5, '2026-05-09'), lot('other', 5, TODAY, 'Grower')];
  const lots = [lot('late', 5), expired, lot('empty', 0, TODAY), lot('soon', 5, '2026-06-01'), other];
  assert.equal(lotToUse(lots, 'starter', TODAY)?.id, 'soon');
  assert.equal(lotToUse([expired, other], 'Starter', TODAY)?.id, 'expired');
  assert.equal(lotToUse(lots, undefined, TODAY), undefined);
  assert.equal(lotToUse([other], undefined, TODAY)?.id, 'other');
});

test('stock is low under seven days, also for a product with no lot', () => {
  const { batch } = phone(lot('a', 1)).book();
  const isLow = (lots: FeedLot[]) => stockCover(lots, [TABLE], [batch], TODAY)[0]?.low;
  assert.deepEqual([isLow([lot('a', 17.5)]), isLow([lot('a', 17.499)]), isLow([])], [false, true, true]);
});
