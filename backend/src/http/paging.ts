import { invalid, problem, type Page } from '@aquafarm/domain';

type Key = (string | number)[];

/** Reads a cursor into a key of the same shape as `like`. */
export function readCursor<const K extends Key>(cursor: string | undefined, like: K): Widened<K> | undefined {
  if (!cursor) return undefined;
  const parts = Buffer.from(cursor, 'base64url').toString().split('\n');
  const key = parts.map((part, n) => (typeof like[n] === 'number' ? Number(part) : part));
  const fits = key.every((part) => (typeof part === 'number' ? Number.isSafeInteger(part) : !part.includes('\0')));
  if (key.length !== like.length || !fits) throw invalid('cursor', problem('not_cursor'));
  return key as Widened<K>;
}

type Widened<K extends Key> = { -readonly [N in keyof K]: K[N] extends number ? number : string };

/** Makes a page from up to `limit + 1` rows; the extra one shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => Key): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const next = last ? Buffer.from(keyOf(last).join('\n')).toString('base64url') : null;
  return { items: rows.slice(0, limit), next };
}
