import { farmDay, startOfFarmDay, type Day, type Instant } from '../days';
import { toGrams } from '../ledger/tallies';
import type { TimelineLine } from './mergedTimeline';

type Feeding = TimelineLine & { type: 'feeding' };

export type TimelineRow = { key: string; at: Instant } & (
  | { kind: 'day'; day: Day }
  | { kind: 'line'; line: TimelineLine; isFolded: boolean }
  | { kind: 'feedings'; lines: [Feeding, ...Feeding[]]; kg: number; isOpen: boolean }
);

/** A deleted or refused feeding stands alone, so that a fold's sum is what the fish were given. */
const folds = (line: TimelineLine): line is Feeding =>
  line.type === 'feeding' && !line.deleted && line.unsent !== 'red';

function lineRow(line: TimelineLine, isFolded: boolean): TimelineRow {
  return { kind: 'line', key: line.id, at: line.at, line, isFolded };
}

function rowsOfDay(day: Day, lines: TimelineLine[], opened: ReadonlySet<string>, isWhole: boolean): TimelineRow[] {
  const feedings = new Map<string, [Feeding, ...Feeding[]]>();
  for (const line of lines.filter(folds)) {
    if (!feedings.get(line.seen_in)?.push(line)) feedings.set(line.seen_in, [line]);
  }
  return lines.flatMap((line): TimelineRow[] => {
    const fold = folds(line) && feedings.get(line.seen_in);
    if (!fold) return [lineRow(line, false)];
    if (!isWhole || fold[0] !== line) return [];
    if (fold.length === 1) return [lineRow(line, false)];
    const key = `${day} ${line.seen_in}`;
    const kg = fold.reduce((grams, { payload }) => grams + toGrams(payload.kg), 0) / 1000;
    const isOpen = opened.has(key);
    return [
      { kind: 'feedings', key, at: line.at, lines: fold, kg, isOpen },
      ...(isOpen ? fold : []).map((each) => lineRow(each, true)),
    ];
  });
}

/**
 * Lines, newest first, under their farm days, with each day's feedings in one row. `opened` has the keys of the rows
 * that are unfolded. While more is to come behind `readTo`, nothing older is shown, nor that day's part-sum of feed.
 */
export function timelineRows(
  lines: TimelineLine[],
  tz: string,
  opened: ReadonlySet<string>,
  readTo?: Instant,
): TimelineRow[] {
  const days: { day: Day; start: Instant; lines: [TimelineLine, ...TimelineLine[]] }[] = [];
  for (const line of lines) {
    if (readTo && line.at < readTo) break;
    const current = days.at(-1);
    if (current && line.at >= current.start) current.lines.push(line);
    else {
      const day = farmDay(line.at, tz);
      days.push({ day, start: startOfFarmDay(day, tz), lines: [line] });
    }
  }
  return days.flatMap(({ day, start, lines: ofDay }): TimelineRow[] => {
    const rows = rowsOfDay(day, ofDay, opened, !readTo || readTo < start);
    return rows.length ? [{ kind: 'day', key: day, at: ofDay[0].at, day }, ...rows] : [];
  });
}
