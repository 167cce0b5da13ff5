import type { Answer, Caller } from '../../../testing/client';
import type { Request } from './routeCases';

export const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** The place of one value in a request, such as `['body', 'payload', 'count']`. */
export type Slot = string[];

export function slotsOf(value: unknown, at: Slot = []): Slot[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, item]) => [[...at, key], ...slotsOf(item, [...at, key])]);
}

export const valueAt = (request: Request, slot: Slot): any => slot.reduce<any>((value, key) => value[key], request);

export function withValue(request: Request, slot: Slot, value: unknown): Request {
  const copy = structuredClone(request);
  valueAt(copy, slot.slice(0, -1))[slot.at(-1)!] = value;
  return copy;
}

const cursorOf = (...parts: unknown[]) => Buffer.from(parts.join('\n')).toString('base64url');

const FOR_ANY = [undefined, null, true, [], [null, { toString: 1 }], { constructor: 1, toString: 1, length: 1e9 }];
const FOR_TEXT = [7, '', 'x'.repeat(2001), `'"; -- <b>%_\\ \0 ${'\ud83d'}`, 'constructor'];
const FOR_TIME = ['0000-01-01', '2025-02-30', '9999-12-31', '0001-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'];
const FOR_NUMBER = ['NaN', 0, -1, 1e-320, 2.5, 2 ** 31, 2 ** 53, 1e308];
const FOR_CURSOR = [
  cursorOf(-1),
  cursorOf('\0', 'x'),
  cursorOf('x', 2 ** 53 - 1),
  cursorOf('x', 1e300, 1),
  cursorOf('x', 1, 1),
];

/** Wrong types, and the edges of the type that belongs there. */
export function junkFor(slot: Slot, good: unknown): unknown[] {
  if (slot[0] === 'headers') return slot.length > 1 ? ['', 'constructor', ';q=,*'.repeat(400)] : [{}];
  if (slot.at(-1) === 'cursor') return [...FOR_TEXT, ...FOR_CURSOR, ['a', 'b']];
  if (typeof good === 'number') return [...FOR_ANY, ...FOR_NUMBER];
  return [...FOR_ANY, ...FOR_TEXT, ...(/^\d{4}-\d\d-/.test(String(good)) ? FOR_TIME : [])];
}

const asText = (value: unknown): string =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

export interface Reply extends Answer {
  /** The answer's status, or in a sync that of its one record. */
  verdict: number;
}

export async function send(caller: Caller, route: string, { id, query, body, headers }: Request): Promise<Reply> {
  const [method = '', pattern = ''] = route.split(' ');
  const pairs = Object.entries(query ?? {}).flatMap(([key, value]) =>
    [value].flat().map((item) => [key, asText(item)]),
  );
  const path = pattern.replace(/:id|\*/, () => encodeURIComponent(asText(id)));
  const answer = await caller.call(method, `${path}?${new URLSearchParams(pairs)}`, body, headers);
  return { ...answer, verdict: answer.body.results?.[0]?.status ?? answer.status };
}
