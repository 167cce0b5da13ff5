import type { Compilable, CompiledQuery, InferResult, Insertable } from 'kysely';
import type { Db, Tables } from './schema';

/** Stands for an argument while a query is compiled. */
class Slot {
  constructor(readonly index: number) {}
}

type Run<Args extends unknown[], Rows> = (db: Db, ...args: Args) => Promise<Rows>;

/**
 * A query that is compiled once for each engine, for the paths that every write takes: building and compiling it costs
 * more than SQLite needs to run it. `build` gets stand-ins, so it may only pass its arguments on as values.
 */
export function compiledOnce<Args extends unknown[], Query extends Compilable<unknown>>(
  build: (db: Db, ...args: Args) => Query,
): Run<Args, InferResult<Query>> {
  const byEngine = new Map<unknown, CompiledQuery>();
  return async (db, ...args) => {
    const engine = db.getExecutor().adapter.constructor;
    const compiled = byEngine.get(engine) ?? build(db, ...(args.map((_, n) => new Slot(n)) as Args)).compile();
    byEngine.set(engine, compiled);
    const { query, queryId, sql } = compiled;
    const parameters = compiled.parameters.map((value) => (value instanceof Slot ? args[value.index] : value));
    return (await db.executeQuery({ query, queryId, sql, parameters })).rows as InferResult<Query>;
  };
}

const MOST_ROWS = 64;
const inserts = new Map<string, Run<unknown[], unknown>>();

function insertOf(table: keyof Tables, columns: string[], size: number): Run<unknown[], unknown> {
  const key = `${table} ${size} ${columns}`;
  const insert =
    inserts.get(key) ??
    compiledOnce((db, ...values: unknown[]) => {
      const row = (n: number): object =>
        Object.fromEntries(columns.map((column, offset) => [column, values[n * columns.length + offset]]));
      return db.insertInto(table).values(Array.from({ length: size }, (_, n) => row(n)));
    });
  inserts.set(key, insert);
  return insert;
}

/** Inserts rows that all have the same keys. They go in powers of two, so a few statements serve for any number. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (let done = 0, size = MOST_ROWS; done < rows.length; done += size) {
    while (size > rows.length - done) size /= 2;
    const values: unknown[] = [];
    for (const row of rows.slice(done, done + size)) {
      for (const column of columns) values.push(row[column as keyof typeof row]);
    }
    await insertOf(table, columns, size)(db, ...values);
  }
}
