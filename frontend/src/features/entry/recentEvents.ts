import type { EventType, FarmCopy, LedgerEvent } from '@aquafarm/domain';

/** The events of a type on this device, newest first. */
export function recentEvents<Type extends EventType>({ books }: FarmCopy, type: Type): LedgerEvent<Type>[] {
  const events = Object.values(books).flatMap((book) => book.lines.filter((line) => line.type === type));
  return events.sort((a, b) => Date.parse(b.at) - Date.parse(a.at)) as LedgerEvent<Type>[];
}
