import { notFound, type Instant } from '@aquafarm/domain';
import type { Context } from '../context';
import { compiledOnce } from '../db/compiled';
import type { Db } from '../db/schema';

/** Something that gathers writes in memory, so that a thousand records cost a few statements. */
export interface WriteBuffer {
  flush(): Promise<void>;
}

/** A transaction that holds one farm's lock. */
export class FarmWrite {
  private readonly parts = new Map<unknown, Partial<WriteBuffer>>();

  constructor(
    readonly db: Db,
    readonly farmId: string,
    readonly tz: string,
    readonly now: Instant,
    /** The revision to put on changed rows. */
    public rev: number,
  ) {}

  /** This transaction's one instance of a cache or buffer. A buffer is flushed before the commit. */
  part<Part extends object>(Kind: new (write: FarmWrite) => Part): Part {
    if (!this.parts.has(Kind)) this.parts.set(Kind, new Kind(this));
    return this.parts.get(Kind) as Part;
  }

  async flush(): Promise<void> {
    for (const part of this.parts.values()) await part.flush?.();
  }
}

const lastInLine = new WeakMap<Db, Map<string, Promise<unknown>>>();

/** A farm's writes wait here and not in the database, where they would take up the connections that others need. */
function inTurn<Result>(db: Db, farmId: string, write: () => Promise<Result>): Promise<Result> {
  const lines = lastInLine.get(db) ?? new Map<string, Promise<unknown>>();
  const result = (lines.get(farmId) ?? Promise.resolve()).then(write);
  const done: Promise<unknown> = result
    .catch(() => undefined)
    .then(() => lines.get(farmId) === done && lines.delete(farmId));
  lastInLine.set(db, lines.set(farmId, done));
  return result;
}

const raiseRevision = compiledOnce((db, farmId: string, by: number) =>
  db
    .updateTable('farms')
    .set((row) => ({ rev: row('rev', '+', by) }))
    .where('id', '=', farmId)
    .returning(['rev', 'tz']),
);

/**
 * Runs `work` in a transaction that first raises the farm's revision. That update is the lock: a farm's writes commit
 * in the order of their revisions, so a pull "behind revision N" misses nothing, and farms never wait for each other.
 * `revisions` reserves that many, for work that raises `write.rev` record by record.
 */
export function lockFarm<Result>(
  { db, now }: Context,
  farmId: string,
  work: (write: FarmWrite) => Promise<Result>,
  revisions: number = 1,
): Promise<Result> {
  const locked = async (transaction: Db): Promise<Result> => {
    const [farm] = await raiseRevision(transaction, farmId, revisions);
    if (!farm) throw notFound('farm');
    const write = new FarmWrite(transaction, farmId, farm.tz, now(), farm.rev - revisions + 1);
    const result = await work(write);
    await write.flush();
    return result;
  };
  return inTurn(db, farmId, () => db.transaction().execute(locked));
}
