import * as yup from 'yup';
import { isDay } from '../days';
import { problem, type ProblemName } from './problems';

export const MAX_TEXT = 2000;
export const MAX_NAME = 120;
export const MAX_FISH = 1_000_000_000;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
const IN_UTC = /\.\d{3}Z$/;
// PostgreSQL cannot store NUL, and neither engine can store half an emoji.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const REQUIRED = problem('required');

/** What a field does with a value that was given. It is kept in the field's `meta` as `rule`. */
export interface Rule<Value = never> {
  tidy(given: unknown): unknown;
  /** Is given only a value of the field's type. */
  problemWith(value: Value): string | false;
}

export const RULE_TEST = 'rule';

const asGiven = (given: unknown): unknown => given ?? undefined;

/** An optional field that takes null as "left out". It never turns one JSON type into another. */
function ruled<S extends yup.Schema>(schema: S, wrongType: ProblemName, rule: Rule<NonNullable<yup.InferType<S>>>): S {
  return schema
    .transform((_, given: unknown) => rule.tidy(given))
    .typeError(problem(wrongType))
    .test(RULE_TEST, (value, { createError }) => {
      const message = value !== undefined && rule.problemWith(value);
      return !message || createError({ message });
    })
    .meta({ rule });
}

function tidied(tidyText: (text: string) => string, problemWith: Rule<string>['problemWith']): yup.StringSchema {
  const tidy = (given: unknown): unknown => (typeof given === 'string' ? tidyText(given) || undefined : asGiven(given));
  return ruled(yup.string(), 'not_text', { tidy, problemWith });
}

function upTo(maxLength: number): Rule<string>['problemWith'] {
  return (value) => value.length > maxLength && problem('too_long', maxLength);
}

/** Text kept exactly as typed, such as a password. */
export function verbatim(): yup.StringSchema {
  return tidied((given) => given, upTo(MAX_TEXT));
}

export function text(maxLength: number = MAX_TEXT): yup.StringSchema {
  return tidied((given) => given.replace(UNSTORABLE, '').normalize().trim(), upTo(maxLength));
}

export function name(): yup.StringSchema {
  return text(MAX_NAME);
}

export function id(): yup.StringSchema {
  return tidied(
    (given) => given.toLowerCase(),
    (value) => !UUID.test(value) && problem('not_id'),
  );
}

export function day(): yup.StringSchema {
  return tidied(
    (given) => given.trim(),
    (value) => !isDay(value) && problem('not_day'),
  );
}

function isInstant(given: string): boolean {
  return INSTANT.test(given) && isDay(given.slice(0, 10));
}

/** An instant, put in UTC so that instants sort as text. */
export function instant(): yup.StringSchema {
  return tidied(
    (given) => (!IN_UTC.test(given) && isInstant(given) ? new Date(given).toISOString() : given),
    (value) => !isInstant(value) && problem('not_instant'),
  );
}

export function choice<const T extends string>(options: readonly T[]): yup.StringSchema<T | undefined> {
  return tidied(
    (given) => given.trim().toLowerCase(),
    (value) => !options.includes(value as T) && problem('one_of', options.join(', ')),
  ) as yup.StringSchema<T | undefined>;
}

function outside(value: number, min: number, max: number): string | false {
  return (value < min && problem('at_least', min)) || (value > max && problem('at_most', max));
}

export function measure(min: number, max: number): yup.NumberSchema {
  return ruled(yup.number(), 'not_number', { tidy: asGiven, problemWith: (value) => outside(value, min, max) });
}

export function whole(min: number, max: number = MAX_FISH): yup.NumberSchema {
  return ruled(yup.number(), 'not_number', {
    tidy: asGiven,
    problemWith: (value) => outside(value, min, max) || (!Number.isInteger(value) && problem('not_whole')),
  });
}

/** A whole number in a query string, where everything is text. */
export function wholeInQuery(min: number, max: number): yup.NumberSchema {
  return whole(min, max).transform((given: unknown) => (typeof given === 'string' ? Number(given) : given));
}

export function flag(): yup.BooleanSchema {
  return ruled(yup.boolean(), 'not_flag', { tidy: asGiven, problemWith: () => false });
}

export function flagInQuery(): yup.BooleanSchema {
  return yup.boolean().typeError(problem('not_flag'));
}

/** An object whose fields another schema will check. */
export function anyRecord(): yup.MixedSchema {
  return ruled(yup.mixed(), 'not_object', {
    tidy: asGiven,
    problemWith: (value) => (typeof value !== 'object' || Array.isArray(value)) && problem('not_object'),
  });
}

export function record<Shape extends yup.ObjectShape>(
  shape: Shape,
): ReturnType<typeof yup.object<yup.AnyObject, Shape>> {
  return yup.object(shape).typeError(problem('not_object')).nonNullable(problem('not_object')) as never;
}

export function list<Item>(item: yup.ISchema<Item>, maxItems: number): yup.ArraySchema<Item[], yup.AnyObject> {
  return yup.array(item).typeError(problem('not_list')).max(maxItems, problem('too_many', maxItems)).required(REQUIRED);
}
