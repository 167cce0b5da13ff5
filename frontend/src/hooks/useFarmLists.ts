import { distinctTexts, foldText, type Batch, type Unit } from '@aquafarm/domain';
import { useMemo } from 'react';
import { useAppSelector } from '@/store/hooks';

const padNumbers = (text: string): string => foldText(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Sorts as people do: "Pond 2" before "Pond 10". */
export function sortByName<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: padNumbers(nameOf(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}

export function distinctNames(names: (string | undefined)[]): string[] {
  return sortByName(distinctTexts(names), (name) => name);
}

/** The farm's units by name, without the deleted ones. */
export function useUnits(): Unit[] {
  const units = useAppSelector((state) => state.device.farm?.units);
  return useMemo(
    () =>
      sortByName(
        Object.values(units ?? {}).filter((unit) => !unit.deleted_at),
        (unit) => unit.name,
      ),
    [units],
  );
}

/** The batches on this device, by code: all that have fish, and those emptied lately. */
export function useBatches(): Batch[] {
  const books = useAppSelector((state) => state.device.farm?.books);
  return useMemo(() => {
    const batches = Object.values(books ?? {}).map((book) => book.batch);
    return sortByName(
      batches.filter((batch) => !batch.removed),
      (batch) => batch.code,
    );
  }, [books]);
}
