import { shiftDay, type Family, type Relative } from '@aquafarm/domain';
import { geometryOf } from '../geometry';
import { layOut, type Picture, type Row } from '../layout';
import { shortCode } from '../shortCodes';

const dayNumber = (day: number) => shiftDay('2026-01-01', day);
const NOW = `${dayNumber(400)}T12:00:00.000Z`;

/** Writes a family one day at a time. A batch's id is its code. */
class Story {
  readonly family: Family = { batches: [], links: [], stockings: [], harvests: [] };
  private day = 0;

  stock(id: string) {
    const place = this.begin(id);
    this.family.stockings.push({
      batch_id: id,
      unit_id: 'u',
      hatchery: 'H',
      seed_lot: null,
      count: 9,
      avg_weight_g: 1,
      ...place,
    });
    return this;
  }

  split(from: string, to: string) {
    this.family.links.push({ event_id: to, from, to, mode: 'split', count: 1, ...this.begin(to) });
    return this;
  }

  merge(from: string, to: string, all = false) {
    this.family.links.push({ event_id: from + to, from, to, mode: 'merge', count: 1, ...this.next(all && from) });
    return this;
  }

  harvest(id: string, all = false) {
    const sale = { count: 1, total_kg: 1, buyer: null, hold_breach: false };
    this.family.harvests.push({ event_id: id, batch_id: id, ...sale, ...this.next(all && id) });
    return this;
  }

  treat(id: string, startDay: number, releaseDay: number) {
    const days = { start: dayNumber(startDay), end: dayNumber(startDay), release: dayNumber(releaseDay) };
    this.batch(id).health.push({ id: 'r', batch_id: id, kind: 'treatment', withdrawal_days: 0, since: null, ...days });
    return this;
  }

  batch = (id: string) => this.family.batches.find((batch) => batch.id === id)!;
  seenFrom = (batchId: string, kinOnly = false) => layOut(this.family, { batchId, kinOnly, now: NOW, tz: 'UTC' });

  private next(emptied?: string | false) {
    const place = { at: `${dayNumber(++this.day)}T09:00:00.000Z`, seq: this.day };
    if (emptied) this.batch(emptied).emptied_at = place.at;
    return place;
  }

  private begin(id: string) {
    const since = this.next();
    const course = { id, emptied_at: null, stays: [{ unit_id: 'u', since }], health: [] };
    this.family.batches.push(course as unknown as Relative);
    return since;
  }
}

const SIGNS = { own: '#', kin: '|', other: ':' };

/** Each row as its kind, its batch, and the lanes that run on below it. A held lane is an H. */
function sketch({ rows, lanes }: Picture): string[] {
  const signAt = ({ below }: Row, lane: number) => {
    const strand = below.find((each) => each.lane === lane);
    return strand ? (strand.held ? 'H' : SIGNS[strand.kinship]) : '.';
  };
  return rows.map((row) => {
    const signs = Array.from({ length: lanes }, (_, lane) => signAt(row, lane));
    return `${signs.join('')} ${row.moment.kind} ${row.moment.batch_id}`;
  });
}

test('fish that are split off and mixed back make a loop, and free their lane', () => {
  const story = new Story().stock('A').split('A', 'B').harvest('A').merge('B', 'A', true).split('A', 'C');
  story.harvest('C', true);
  expect(sketch(story.seenFrom('B'))).toEqual([
    '|. stocking A',
    ':# split B',
    ':# harvest A',
    '|. merge A',
    '|| split C',
    '|. harvest C',
    '.. today A',
  ]);
});

test('the narrow view leaves out the fish that never met the batch’s', () => {
  const story = new Story().stock('A').stock('X').split('A', 'B').split('A', 'C').harvest('X').merge('B', 'X');
  expect(sketch(story.seenFrom('B', true))).toEqual([
    '|. stocking A',
    '.# split B',
    '|# merge X',
    '|. today B',
    '.. today X',
  ]);
});

test('a hold runs from its start to its release, and passes to a child', () => {
  const story = new Story().stock('A').harvest('A').split('A', 'B').harvest('B').harvest('A').treat('A', 3, 5);
  const [record] = story.batch('A').health;
  story.batch('B').health.push({ ...record!, since: story.batch('B').stays[0]!.since });
  const picture = story.seenFrom('A');
  expect(sketch(picture).slice(1, 6)).toEqual([
    '#. harvest A',
    'H. health A',
    'HH split B',
    'HH harvest B',
    '#| harvest A',
  ]);
  expect(picture.rows[2]?.above).toEqual([{ lane: 0, kinship: 'own', held: false }]);
});

test('a record from the batch’s first day follows its start, and a batch that died out gets an end', () => {
  const story = new Story().stock('A').treat('A', 0, 9).treat('A', 30, 31);
  story.batch('A').emptied_at = `${dayNumber(20)}T09:00:00.000Z`;
  expect(sketch(story.seenFrom('A'))).toEqual(['H stocking A', 'H health A', '. emptied A']);
});

test('30 batches keep unbroken lanes, and leave a small phone room for their labels', () => {
  const story = new Story().stock('0');
  for (let n = 1; n < 30; n++) {
    story.split(String(n % 3 ? 0 : n - 1), String(n));
    if (n % 7 === 0) story.merge(String(n), '0');
    if (n % 9 === 0) story.harvest(String(n), true);
  }
  const { rows, lanes } = story.seenFrom('8');
  const lanesOf = (strands: Row['above'] = []) => strands.map(({ lane }) => lane);
  expect(lanes).toBe(27);
  expect(rows.at(-1)?.below).toEqual([]);
  rows.forEach((row, n) => {
    expect(lanesOf(row.above)).toEqual(lanesOf(rows[n - 1]?.below));
    const { width, gap, laneX, exitX } = geometryOf(row, lanes, 326);
    expect(326 - width).toBeGreaterThan(145);
    expect(gap).toBeGreaterThan(5);
    expect(Math.max(...[row.lane, ...lanesOf(row.above)].map(laneX))).toBeLessThan(exitX);
  });
});

test('a long code is drawn by its end, unless that would name two batches', () => {
  const codes = ['TIL-02-1', 'TILAPIA-2026-SPRING-0127-1-2', 'NORTH-2026-SPRING-001', 'SOUTH-2026-SPRING-001'];
  expect(codes.map((code) => shortCode(code, codes))).toEqual([codes[0], '…0127-1-2', codes[2], codes[3]]);
});
