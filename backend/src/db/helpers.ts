import type { Db } from './schema';

/** Runs reads that must all see the same moment. */
export function inSnapshot<Result>(db: Db, reads: (db: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(reads);
}

/** Splits rows so that no statement passes an engine's limit on parameters. */
export function inChunks<Row>(rows: Row[], size: number = 200): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, n) => rows.slice(n * size, (n + 1) * size));
}
