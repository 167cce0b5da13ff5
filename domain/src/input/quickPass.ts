// yup spends most of its time preparing to explain a failure, which a queue of 1,000 records would pay for each.
// This applies the fields' own rules without that. It can only accept: all that it doubts goes to yup.
import type { AnyObjectSchema, InferType, Schema } from 'yup';
import { RULE_TEST, type Rule } from './fields';
import { parse } from './parse';

type Fields = Record<string, unknown>;

interface PlainField {
  key: string;
  schema: Schema;
  rule: Rule;
  fallback: unknown;
}

/** Null if the record has a test of its own, or a field has one besides its rule. */
function plainFields(record: AnyObjectSchema): PlainField[] | null {
  if (record.describe().tests.length) return null;
  const fields: PlainField[] = [];
  for (const [key, schema] of Object.entries(record.fields as Record<string, Schema>)) {
    const { meta, tests, default: fallback } = schema.describe();
    if (!meta?.rule || tests.some(({ name }) => name !== RULE_TEST && name !== 'required')) return null;
    fields.push({ key, schema, rule: meta.rule, fallback });
  }
  return fields;
}

const known = new Map<AnyObjectSchema, PlainField[] | null>();

/** The tidied record if it is surely valid. */
export function quickPass(record: AnyObjectSchema, given: unknown): Fields | undefined {
  if (!known.has(record)) known.set(record, plainFields(record));
  const fields = known.get(record);
  if (!fields || typeof given !== 'object' || !given || Array.isArray(given)) return undefined;
  const tidied: Fields = {};
  for (const { key, schema, rule, fallback } of fields) {
    const value = rule.tidy((given as Fields)[key]) ?? fallback;
    if (!schema.isType(value)) return undefined;
    if (value === undefined) continue;
    if (rule.problemWith(value as never)) return undefined;
    tidied[key] = value;
  }
  return tidied;
}

/** `parse`, for records that come in thousands. Their fields must add no `when` or `transform` to their builders'. */
export function parseQuickly<S extends AnyObjectSchema>(record: S, given: unknown): InferType<S> {
  return quickPass(record, given) ?? parse(record, given);
}
