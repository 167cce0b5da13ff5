// yup spends most of its time preparing to explain a failure. This runs a flat record's own transforms and tests
// without that, and holds no rule itself. It can only accept: all that it doubts goes to yup.
import { MixedSchema, ObjectSchema, Schema, type TestConfig } from 'yup';

type Fields = Record<string, unknown>;
type Test = { OPTIONS: TestConfig };

/** What yup's types hide of a schema. A test holds this file's results to yup's own. */
interface Innards {
  conditions: unknown[];
  internalTests: Record<string, Test | undefined>;
}

interface FieldPlan {
  key: string;
  schema: Schema;
  tests: TestConfig[];
}

const innardsOf = (schema: Schema): Innards => schema as unknown as Innards;

function isPlainField(field: unknown): field is Schema {
  if (!(field instanceof Schema) || innardsOf(field).conditions.length) return false;
  return ['string', 'number', 'boolean', 'mixed'].includes(field.type) && !field.spec.strip && !field.spec.strict;
}

function makePlan(record: Schema): FieldPlan[] | null {
  const hasOwnRules = record.tests.length + record.transforms.length + innardsOf(record).conditions.length > 0;
  if (!(record instanceof ObjectSchema) || hasOwnRules || record.spec.strict) return null;
  const fields = Object.entries(record.fields);
  if (!fields.every((field): field is [string, Schema] => isPlainField(field[1]))) return null;
  return fields.map(([key, schema]) => {
    const tests = [...Object.values(innardsOf(schema).internalTests), ...(schema.tests as Test[])];
    return { key, schema, tests: tests.flatMap((test) => test?.OPTIONS ?? []) };
  });
}

const plans = new WeakMap<Schema, FieldPlan[] | null>();
const asGiven = (value: unknown): unknown => value;
const failure = (): boolean => false;

function tidy(schema: Schema, given: unknown): unknown {
  let value = given;
  if (given !== undefined) {
    for (const transform of schema.transforms) value = transform.call(schema, value, given, schema, {});
  }
  return value === undefined ? schema.getDefault() : value;
}

function passes({ key, schema, tests }: FieldPlan, parent: Fields): boolean {
  const value = parent[key];
  const context = { schema, parent, path: key, resolve: asGiven, createError: failure } as never;
  const isAbsent = value === undefined || value === null;
  return tests.every(({ test, skipAbsent }) => (skipAbsent && isAbsent) || test.call(context, value, context) === true);
}

/** The tidied record if it is surely valid, or else undefined. */
export function quickPass(record: Schema, given: unknown): Fields | undefined {
  if (!plans.has(record)) plans.set(record, makePlan(record));
  const plan = plans.get(record);
  if (!plan || typeof given !== 'object' || !given || Array.isArray(given)) return undefined;
  const tidied: Fields = {};
  for (const { key, schema } of plan) {
    const item = Object.hasOwn(given, key) ? (given as Fields)[key] : undefined;
    if (item && typeof item === 'object' && !(schema instanceof MixedSchema)) return undefined;
    const value = tidy(schema, item);
    if (value !== undefined) tidied[key] = value;
  }
  return plan.every((field) => passes(field, tidied)) ? tidied : undefined;
}
