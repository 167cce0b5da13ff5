import {
  CHECKPOINT_EVERY,
  LAST_PLACE,
  RECENT_FEEDINGS,
  RECENT_LINES,
  batchesOf,
  comparePlaces,
  type Place,
  type SharedBook,
} from '@aquafarm/domain';
import { breachesOf } from '../batches/breaches';
import { checkpointBefore, codesOf, eventsFrom, feedingsOf, linesOf, placeIs } from '../batches/queries';
import { batchOfRow } from '../batches/rows';
import type { Db } from '../db/schema';

/** A batch's recent ledger as a phone keeps it; or, with `from`, all of it from that place on. */
export async function sharedBook(db: Db, id: string, from?: Place): Promise<SharedBook> {
  const row = await db.selectFrom('batches').select(['record', 'rev']).where('id', '=', id).executeTakeFirstOrThrow();
  const batch = batchOfRow(row);
  const recent = await checkpointBefore(db, id, LAST_PLACE, RECENT_LINES / CHECKPOINT_EVERY);
  const opening =
    from && recent && comparePlaces(from, recent.place) <= 0 ? await checkpointBefore(db, id, from) : recent;

  const newestFirst = feedingsOf(db, id).orderBy('at', 'desc').orderBy('seq', 'desc');
  const inBook = opening ? newestFirst.where(placeIs('>', opening.place)) : newestFirst;
  const feedings = await eventsFrom(from ? inBook : inBook.limit(RECENT_FEEDINGS));
  const lines = [...(await linesOf(db, batch, opening)), ...feedings].sort(comparePlaces);

  const named = [
    ...lines.flatMap(batchesOf),
    ...[...batch.health, ...batch.state.origins].map((item) => item.batch_id),
  ];
  const codes = await codesOf(
    db,
    named.filter((other) => other !== id),
  );
  const breaches = batch.health.length && batch.state.totals.harvested ? await breachesOf(db, [id]) : [];
  return { batch, opening, lines, rev: row.rev, codes, breaches };
}
