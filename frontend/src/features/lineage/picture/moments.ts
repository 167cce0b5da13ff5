import {
  comparePlaces,
  exposureOf,
  isBefore,
  placeAfter,
  placeOf,
  type Family,
  type HealthRecord,
  type Instant,
  type Landing,
  type Link,
  type Place,
  type Relative,
  type Stocking,
} from '@aquafarm/domain';

type Happening =
  | { kind: 'stocking'; stocking: Stocking }
  | { kind: 'split' | 'merge'; link: Link }
  | { kind: 'move'; unit_id: string }
  | { kind: 'health'; record: HealthRecord }
  | { kind: 'harvest'; harvest: Landing }
  /** The last fish died or were counted away. */
  | { kind: 'emptied' }
  | { kind: 'today' };

/** One row of the picture. For a split or merge, `batch_id` is the batch that the fish joined. */
export type Moment = Happening & Place & { batch_id: string };

export function batchesIn(moment: Moment): string[] {
  return 'link' in moment ? [moment.link.from, moment.link.to] : [moment.batch_id];
}

function courseOf(batch: Relative, exits: Place[], now: Instant, tz: string): Moment[] {
  const { id: batch_id, stays, health, emptied_at } = batch;
  const start = stays[0]?.since as Place;
  const end = placeAfter(emptied_at ?? now);
  const moves = stays.slice(1).map(({ unit_id, since }): Moment => ({ kind: 'move', batch_id, unit_id, ...since }));
  const records = health.flatMap((record): Moment[] => {
    const from = exposureOf(record, tz);
    // A record can start on the batch's first day, or earlier.
    const place = isBefore(start, from) ? from : { at: start.at, seq: start.seq + 0.5 };
    return record.since || isBefore(end, place) ? [] : [{ kind: 'health', batch_id, record, ...place }];
  });
  const isTakenOut = exits.some(({ at }) => at === emptied_at);
  const ending: Moment[] = isTakenOut ? [] : [{ kind: emptied_at ? 'emptied' : 'today', batch_id, ...end }];
  return [...moves, ...records, ...ending];
}

/** All that the picture shows of a family, oldest first. */
export function momentsOf({ batches, links, stockings, harvests }: Family, now: Instant, tz: string): Moment[] {
  const exitsOf = (id: string): Place[] => [
    ...links.filter((link) => link.from === id),
    ...harvests.filter((harvest) => harvest.batch_id === id),
  ];
  const moments: Moment[] = [
    ...stockings.map((stocking): Moment => ({ kind: 'stocking', stocking, ...anchor(stocking, stocking.batch_id) })),
    ...links.map((link): Moment => ({ kind: link.mode, link, ...anchor(link, link.to) })),
    ...harvests.map((harvest): Moment => ({ kind: 'harvest', harvest, ...anchor(harvest, harvest.batch_id) })),
    ...batches.flatMap((batch) => courseOf(batch, exitsOf(batch.id), now, tz)),
  ];
  // An event can be a little ahead of this device's clock, and today still comes last.
  const isToday = (moment: Moment): number => Number(moment.kind === 'today');
  return moments.sort((a, b) => isToday(a) - isToday(b) || comparePlaces(a, b));
}

function anchor(place: Place, batch_id: string): Place & { batch_id: string } {
  return { ...placeOf(place), batch_id };
}
