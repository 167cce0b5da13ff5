import { text, wholeInQuery } from './input/fields';

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const MAX_PAGE = 500;

/** The query fields of every list. */
export const pageFields = { limit: wholeInQuery(1, MAX_PAGE).default(100), cursor: text() };
