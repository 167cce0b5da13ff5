import {
  FIRST_PLACE,
  NO_TALLIES,
  batchAtEnd,
  comparePlaces,
  foldText,
  healthRecordOf,
  openCursor,
  replay,
  runNow,
  sourceOfBooks,
  tally,
  type Batch,
  type Checkpoint,
  type LedgerEvent,
} from '@aquafarm/domain';
import { batchOfRow, eventOfRow, lookupColumns, rowOfEvent } from '../batches/rows';
import type { EventRow } from '../batches/tables';
import type { Db } from '../db/schema';
import { differences } from './differences';

interface Replayed {
  batch: Batch;
  checkpoints: Checkpoint[];
  restated: Map<string, LedgerEvent>;
}

/**
 * Adds a ledger up from nothing. The fish that came in are taken as their transfers state them: the sender's own
 * replay checks those.
 */
function replayAlone(stored: Batch, lines: LedgerEvent[], tz: string): Replayed {
  const own = lines.filter((line) => line.batch_id === stored.id);
  const blank: Batch = {
    ...stored,
    removed: false,
    stays: [],
    health: own.flatMap((line) => (line.type === 'health' ? { ...healthRecordOf(line), since: null } : [])),
    tallies: own.reduce((sum, line) => tally(sum, line, 1), NO_TALLIES),
  };
  const cursor = openCursor({ batch: blank, opening: null, lines }, FIRST_PLACE, tz);
  const restated = runNow(replay(sourceOfBooks({}, tz), new Map([[stored.id, cursor]]), undefined));
  // A removed batch keeps its last figures, which nothing reads.
  const batch = lines.length ? batchAtEnd(cursor) : { ...stored, removed: true };
  return { batch, checkpoints: cursor.checkpoints, restated };
}

/** A cause keeps the spelling of its first entry, even once that is deleted. */
function comparable({ tallies, ...batch }: Batch): object {
  const deaths = Object.fromEntries(tallies.deaths.map(({ cause, count }) => [foldText(cause), count]));
  return { ...batch, tallies: { ...tallies, deaths } };
}

/** The row with its derived columns as they follow from the event. */
function rowDifferences(row: EventRow, event: LedgerEvent): string[] {
  const readable = (columns: EventRow): object => ({ ...columns, parcel: JSON.parse(columns.parcel ?? 'null') });
  const replayed = { ...row, ...rowOfEvent(event, row.farm_id, row.rev) };
  return differences(readable(row), readable(replayed)).map((line) => `${row.type} ${row.id}: ${line}`);
}

async function liveRows(db: Db, side: 'batch_id' | 'receiver_id', id: string): Promise<EventRow[]> {
  return db.selectFrom('events').selectAll().where(side, '=', id).where('deleted_at', 'is', null).execute();
}

async function storedCheckpoints(db: Db, id: string): Promise<Checkpoint[]> {
  const rows = await db.selectFrom('checkpoints').selectAll().where('batch_id', '=', id).execute();
  return rows
    .sort(comparePlaces)
    .map(({ at, seq, state }) => ({ place: { at, seq }, state: JSON.parse(state) as Checkpoint['state'] }));
}

/** What differs between a batch's stored figures and a replay of its events. Throws if they cannot be replayed. */
export async function verifyBatch(db: Db, id: string, tz: string): Promise<string[]> {
  const row = await db.selectFrom('batches').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const stored = batchOfRow(row);
  const own = await liveRows(db, 'batch_id', id);
  const lines = [...own, ...(await liveRows(db, 'receiver_id', id))].map(eventOfRow).sort(comparePlaces);
  const { batch, checkpoints, restated } = replayAlone(stored, lines, tz);
  return [
    ...differences(comparable(stored), comparable(batch)),
    ...differences(row, { ...row, ...lookupColumns(batch) }),
    ...differences(await storedCheckpoints(db, id), checkpoints, 'checkpoints'),
    ...own.flatMap((event) => rowDifferences(event, restated.get(event.id) ?? eventOfRow(event))),
  ];
}
