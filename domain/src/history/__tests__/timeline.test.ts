import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pageDue, pageQuery, shortenBook, timelineRows, withPage, type TimelineLine, type TimelineRow } from '../..';
import { TZ, copyWith, death, deletionOf, feeding, lineIn, on, timelineOf } from './phone';

const brief = (lines: TimelineLine[]) =>
  lines.map(({ id, count_after, deleted, unsent }) => [id, deleted ? 'struck' : count_after, unsent].join(' ').trim());

const briefRows = (rows: TimelineRow[]) =>
  rows.map((row) => (row.kind === 'feedings' ? `${row.lines.length} feedings, ${row.kg} kg` : row.key));

test('a pending late entry moves the later counts, whatever the server’s pages say', () => {
  const copy = copyWith(death('a', 5, 10), death('b', 9, 10));
  const lines = timelineOf(copy, [death('late', 7, 100)], timelineOf(copy, []));
  assert.deepEqual(brief(lines), ['b 880', 'late 890 pending', 'a 990', 'stocking 1000']);
});

test('a stale page cannot bring back an entry that the book has lost', () => {
  const stale = timelineOf(copyWith(death('a', 5, 10)), []);
  assert.deepEqual(brief(timelineOf(copyWith(), [], stale)), ['stocking 1000']);
});

test('a pending deletion is struck through, and a replaced version shows only with the deleted ones', () => {
  const copy = copyWith(death('a', 5, 10), death('b', 9, 120));
  const records = [deletionOf(lineIn(copy, 'a')), death('b2', 9, 12, { original: lineIn(copy, 'b') })];
  const stored = timelineOf(copy, []);
  assert.deepEqual(brief(timelineOf(copy, records, stored)), ['b2 988 pending', 'a struck removal', 'stocking 1000']);
  assert.deepEqual(brief(timelineOf(copy, records, stored, true)).slice(0, 2), ['b2 988 pending', 'b struck removal']);
});

test('red records count for nothing, and one from before the book is shown with no count', () => {
  const whole = copyWith(death('a', 5, 10), death('b', 9, 10));
  const copy = { ...whole, books: { T: shortenBook(whole.books.T!, on(8), TZ) } };
  const red = { refusal: { code: 'exceeds_count', message: '' } };
  const records = [death('old', 3, 1), death('red', 10, 5, red), deletionOf(lineIn(copy, 'b'), red)];
  assert.deepEqual(brief(timelineOf(copy, records, timelineOf(whole, []))), [
    'red  red',
    'b 980',
    'a 990',
    'old  pending',
    'stocking 1000',
  ]);
});

// 11:00 UTC is midnight in Auckland.
const fed = copyWith(
  feeding('f1', on(4, '10:59'), 5),
  feeding('f2', on(4, '11:00'), 0.1),
  death('a', 5, 10),
  feeding('f3', on(5, '10:00'), 0.2),
);

test('feedings fold by the farm’s day, and unfold', () => {
  const lines = timelineOf(fed, []);
  const rows = (...opened: string[]) => briefRows(timelineRows(lines, TZ, new Set(opened)));
  assert.deepEqual(rows(), ['2026-03-05', '2 feedings, 0.3 kg', 'a', '2026-03-04', 'f1', '2026-03-01', 'stocking']);
  assert.deepEqual(rows('2026-03-05 T').slice(1, 5), ['2 feedings, 0.3 kg', 'f3', 'f2', 'a']);
});

test('a day that is only partly read shows no sum of feed', () => {
  assert.deepEqual(briefRows(timelineRows(timelineOf(fed, []), TZ, new Set(), on(5))), ['2026-03-05', 'a']);
});

test('only a stale page in sight is read again, between its old ends', () => {
  const answer = (day: number, next: string | null): any => ({ items: [{ at: on(day) }], next });
  const pages = [20, 10, 5].reduce((read, day, n) => withPage(read, n, answer(day, `after ${day}`), 1), [] as any[]);
  const middle = { newest: on(15), oldest: on(12) };
  assert.deepEqual([pageDue(pages, 1, middle), pageDue(pages, 1, { newest: on(6) })], [undefined, 3]);
  assert.equal(pageDue(pages, 2, middle), 1);
  assert.deepEqual(pageQuery(pages, 1), { cursor: 'after 20', until: 'after 10', limit: 500 });

  const refreshed = withPage(pages, 1, answer(11, null), 2);
  assert.deepEqual([refreshed.length, refreshed[1]!.next, pageDue(refreshed, 2, middle)], [3, 'after 10', undefined]);
  const outgrown = withPage(pages, 1, answer(14, 'after 14'), 2);
  assert.deepEqual([outgrown.length, pageQuery(outgrown, 2).cursor], [2, 'after 14']);
});
