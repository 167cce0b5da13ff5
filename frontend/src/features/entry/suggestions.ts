import { foldText, type EventType, type FarmCopy, type LedgerEvent } from '@aquafarm/domain';

/** Each word once, however it was spelt. */
export function distinct(words: (string | undefined)[]): string[] {
  const spellings = words.filter((word) => word !== undefined).map((word) => [foldText(word), word] as const);
  return [...new Map(spellings).values()];
}

/** The events of a type on this device, newest first. */
export function recentEvents<Type extends EventType>({ books }: FarmCopy, type: Type): LedgerEvent<Type>[] {
  const events = Object.values(books).flatMap((book) => book.lines.filter((line) => line.type === type));
  return events.sort((a, b) => Date.parse(b.at) - Date.parse(a.at)) as LedgerEvent<Type>[];
}
