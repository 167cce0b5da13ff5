import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  breachesAmong,
  breachesIn,
  countBalance,
  densityIn,
  feedingsKnownSince,
  healthPhaseOn,
  holdOn,
  pastBatchIn,
  shortenBook,
  versionsOf,
} from '../..';
import { TZ, copyWith, death, deletionOf, feeding, lineIn, on, queued, withOutbox } from './phone';

const copy = copyWith(
  feeding('f1', on(2), 1),
  death('a', 5, 10),
  feeding('f2', on(6), 2),
  queued('h', 'harvest', on(8), { count: 100, total_kg: 1 }),
  death('b', 9, 30),
  queued('r', 'recount', on(10), { count: 865 }),
  queued('t', 'health', on(11), { kind: 'treatment', start: '2026-03-07', end: '2026-03-08', withdrawal_days: 3 }),
);
const book = copy.books.T!;

test('a past instant has its own count, feed and deaths, if the book reaches it', () => {
  const past = pastBatchIn(book, on(5), TZ);
  assert.deepEqual([past?.state.count, past?.tallies.feed_g], [990, 1000]);
  assert.deepEqual(past?.tallies.deaths, [{ cause: 'disease', count: 10 }]);
  assert.equal(pastBatchIn(shortenBook(book, on(9), TZ), on(5), TZ), null);
});

test('a book knows from when it has every feeding', () => {
  assert.equal(feedingsKnownSince(book), null);
  assert.equal(feedingsKnownSince({ ...book, lines: book.lines.filter(({ id }) => id !== 'f1') }), on(6));
});

test('the balance adds up to the count, and density goes by volume before area', () => {
  const { state } = book.batch;
  assert.deepEqual(
    countBalance(state.totals).map(({ fish }) => fish),
    [1000, -40, -100, 5],
  );
  assert.deepEqual(densityIn(state, { area_m2: 100, volume_m3: 5 }), { kg: 0.865, fish: 173, per: 'm³' });
  assert.equal(densityIn(state, { area_m2: null, volume_m3: null }), null);
});

test('a breach outlives the book’s lines, and goes with a pending deletion of its treatment', () => {
  const shared = { ...book, breaches: breachesAmong(book.lines) };
  for (const kept of [shared, shortenBook(shared, on(11), TZ)])
    assert.deepEqual(
      breachesIn(kept).map(({ id }) => id),
      ['h'],
    );
  const mended = withOutbox({ ...copy, books: { T: shared } }, [deletionOf(lineIn(copy, 't'))]);
  assert.deepEqual(breachesIn(mended.books.T!), []);
});

test('a record is running or in withdrawal on exactly the days on which it holds', () => {
  const days = [6, 7, 8, 9, 10, 11].map((day) => on(day).slice(0, 10));
  const records = book.batch.health;
  assert.deepEqual(
    days.map((day) => `${healthPhaseOn(records[0]!, day)} ${holdOn(records, day) !== null}`),
    ['planned false', 'running true', 'running true', 'withdrawal true', 'withdrawal true', 'released false'],
  );
});

test('with no signal, a pending correction is a version of its event, and a red one is not', () => {
  const versions = (id: string, more: object) => {
    const records = [death('a2', 5, 1, { original: lineIn(copy, 'a'), ...more })];
    const { lines } = withOutbox(copy, records).books.T!;
    return versionsOf(id, { stored: [], lines, records, userId: 'ana' }).map((event) => [event.id, event.deleted]);
  };
  for (const id of ['a', 'a2'])
    assert.deepEqual(versions(id, {}), [
      ['a', true],
      ['a2', false],
    ]);
  assert.deepEqual(versions('a', { refusal: { code: 'batch_closed', message: '' } }), [['a', false]]);
});
