import type { Instant } from '../days';
import type { TimelineEntry } from '../lineage/timeline';
import { MAX_PAGE, type Page } from '../page';

const ENTRIES_PER_PAGE = 150;

/**
 * A stretch of the timeline as it was at one revision. Its two ends never move, so it can be read again alone, and a
 * change in the farm costs only the pages in sight.
 */
export interface TimelinePage extends Page<TimelineEntry> {
  /** When its oldest entry happened, as first read. Empty on the last page. */
  floor: Instant;
  rev: number;
}

/** The stretch of time on the screen. An end that is left out is the end of what has been read. */
export interface Sight {
  newest?: Instant;
  oldest?: Instant;
}

/** The page to read now: a stale one in sight, else the next when the end is in sight. */
export function pageDue(pages: TimelinePage[], rev: number, { newest, oldest = '' }: Sight): number | undefined {
  const stale = pages.findIndex((page, n) => {
    const ceiling = pages[n - 1]?.floor;
    return page.rev !== rev && (!newest || page.floor <= newest) && (!ceiling || ceiling >= oldest);
  });
  if (stale >= 0) return stale;
  const last = pages.at(-1);
  return !last || (last.next && !oldest) ? pages.length : undefined;
}

export function pageQuery(pages: TimelinePage[], n: number): { cursor?: string; until?: string; limit: number } {
  const cursor = pages[n - 1]?.next ?? undefined;
  return { cursor, until: pages[n]?.next ?? undefined, limit: pages[n] ? MAX_PAGE : ENTRIES_PER_PAGE };
}

/** The pages with the answer for page `n`. A page that has outgrown one answer ends the list, to be read on from. */
export function withPage(pages: TimelinePage[], n: number, answer: Page<TimelineEntry>, rev: number): TimelinePage[] {
  const known = pages[n];
  if (known && !answer.next)
    return pages.map((page) => (page === known ? { ...known, items: answer.items, rev } : page));
  const floor = (answer.next && answer.items.at(-1)?.at) || '';
  return [...pages.slice(0, n), { ...answer, floor, rev }];
}
