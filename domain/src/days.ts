import { TZDate, tzOffset } from '@date-fns/tz';

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;
/** A moment in UTC, as `Date.toISOString` writes it. Instants sort as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const dayOfUtc = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  // 30 February is read as a day in March.
  return /^(19[7-9]|2\d\d)\d-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name }).format(0);
    return true;
  } catch {
    return false;
  }
}

const REMEMBERED = 5000;

/** Asking Intl about a zone costs more than all the rules of an entry, and far more with a phone's polyfill. */
function remembered<Key, Value>(work: (key: Key, tz: string) => Value): (key: Key, tz: string) => Value {
  const byZone = new Map<string, Map<Key, Value>>();
  return (key, tz) => {
    if ((byZone.get(tz)?.size ?? Infinity) > REMEMBERED) byZone.set(tz, new Map());
    const known = byZone.get(tz) as Map<Key, Value>;
    if (!known.has(key)) known.set(key, work(key, tz));
    return known.get(key) as Value;
  };
}

const offsetAtUtcMidnight = remembered((utcDay: number, tz) => tzOffset(tz, new Date(utcDay * DAY_MS)));
const dayNumbered = remembered((days: number) => dayOfUtc(days * DAY_MS));

/** What the farm's clock reads, as ms since 1970 on that clock. */
function wallClock(at: Instant, tz: string): number {
  const ms = Date.parse(at);
  const utcDay = Math.floor(ms / DAY_MS);
  const offset = offsetAtUtcMidnight(utcDay, tz);
  const clocksChange = offset !== offsetAtUtcMidnight(utcDay + 1, tz);
  return ms + (clocksChange ? tzOffset(tz, new Date(ms)) : offset) * MINUTE_MS;
}

export function farmDay(at: Instant, tz: string): Day {
  return dayNumbered(Math.floor(wallClock(at, tz) / DAY_MS), tz);
}

/** The farm's clock at that instant, `HH:mm`. */
export function farmTime(at: Instant, tz: string): string {
  return new Date(wallClock(at, tz)).toISOString().slice(11, 16);
}

export function farmInstant(day: Day, time: string, tz: string): Instant {
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, tz).getTime()).toISOString();
}

export const startOfFarmDay: (day: Day, tz: string) => Instant = remembered((day, tz) => farmInstant(day, '00:00', tz));

export function endOfFarmDay(day: Day, tz: string): Instant {
  return shiftInstant(startOfFarmDay(shiftDay(day, 1), tz), -1);
}

export function shiftInstant(at: Instant, ms: number): Instant {
  return new Date(Date.parse(at) + ms).toISOString();
}

export function shiftDay(day: Day, days: number): Day {
  return dayOfUtc(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function farmDaysBetween(from: Instant, to: Instant, tz: string): number {
  return daysBetween(farmDay(from, tz), farmDay(to, tz));
}
