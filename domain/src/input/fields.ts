import * as yup from 'yup';
import { isDay } from '../days';
import { problem } from './problems';

export const MAX_TEXT = 2000;
export const MAX_NAME = 120;
export const MAX_FISH = 1_000_000_000;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
// PostgreSQL cannot store NUL, and neither engine can store half an emoji.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const REQUIRED = problem('required');

// Every builder makes an optional field that takes null as "left out". None turns one JSON type into another.

function tidied(tidy: (text: string) => string): yup.StringSchema {
  return yup
    .string()
    .transform((_, given: unknown) => (typeof given === 'string' ? tidy(given) || undefined : (given ?? undefined)))
    .typeError(problem('not_text'));
}

/** Text kept exactly as typed, such as a password. */
export function verbatim(): yup.StringSchema {
  return tidied((given) => given).max(MAX_TEXT, problem('too_long', MAX_TEXT));
}

export function text(maxLength: number = MAX_TEXT): yup.StringSchema {
  return tidied((given) => given.replace(UNSTORABLE, '').normalize().trim()).max(
    maxLength,
    problem('too_long', maxLength),
  );
}

export function name(): yup.StringSchema {
  return text(MAX_NAME);
}

export function id(): yup.StringSchema {
  return tidied((given) => given.toLowerCase()).matches(UUID, problem('not_id'));
}

export function day(): yup.StringSchema {
  return tidied((given) => given.trim()).test('day', problem('not_day'), (given) => !given || isDay(given));
}

function isInstant(given: string): boolean {
  return isDay(INSTANT.exec(given)?.[1] ?? '');
}

/** An instant, put in UTC so that instants sort as text. */
export function instant(): yup.StringSchema {
  return tidied((given) => (isInstant(given) ? new Date(given).toISOString() : given)).test(
    'instant',
    problem('not_instant'),
    (given) => !given || isInstant(given),
  );
}

export function choice<const T extends string>(options: readonly T[]): yup.StringSchema<T | undefined> {
  return tidied((given) => given.trim().toLowerCase()).oneOf(options, problem('one_of', options.join(', ')));
}

export function measure(min: number, max: number): yup.NumberSchema {
  return yup
    .number()
    .transform((_, given: unknown) => given ?? undefined)
    .typeError(problem('not_number'))
    .min(min, problem('at_least', min))
    .max(max, problem('at_most', max));
}

export function whole(min: number, max: number = MAX_FISH): yup.NumberSchema {
  return measure(min, max).integer(problem('not_whole'));
}

/** A whole number in a query string, where everything is text. */
export function wholeInQuery(min: number, max: number): yup.NumberSchema {
  return whole(min, max).transform((given: unknown) => (typeof given === 'string' ? Number(given) : given));
}

export function flag(): yup.BooleanSchema {
  return yup
    .boolean()
    .transform((_, given: unknown) => given ?? undefined)
    .typeError(problem('not_flag'));
}

export function flagInQuery(): yup.BooleanSchema {
  return yup.boolean().typeError(problem('not_flag'));
}

export function record<Shape extends yup.ObjectShape>(
  shape: Shape,
): ReturnType<typeof yup.object<yup.AnyObject, Shape>> {
  return yup.object(shape).typeError(problem('not_object')).nonNullable(problem('not_object')) as never;
}

export function list<Item>(item: yup.ISchema<Item>, maxItems: number): yup.ArraySchema<Item[], yup.AnyObject> {
  return yup.array(item).typeError(problem('not_list')).max(maxItems, problem('too_many', maxItems)).required(REQUIRED);
}
