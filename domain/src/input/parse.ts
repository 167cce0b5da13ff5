import { ArraySchema, MixedSchema, ObjectSchema, ValidationError, type InferType, type Schema } from 'yup';
import { Refusal } from '../refusal';
import { describeProblem } from './problems';

export function invalid(field: string, message: string): Refusal {
  return new Refusal('invalid', describeProblem(field, message), { field, problem: message });
}

/** Drops unknown keys before yup sees them: it takes one named `constructor` for a field, and throws. */
function knownPart(schema: unknown, value: unknown): unknown {
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.map((item) => knownPart(schema.innerType, item));
  }
  if (!value || typeof value !== 'object' || schema instanceof MixedSchema) return value;
  // The wrong type, which yup refuses. It first tries to print it, and throws if a key is named `toString`.
  if (Array.isArray(value)) return [];
  if (!(schema instanceof ObjectSchema)) return {};
  const known: Record<string, unknown> = {};
  for (const [key, item] of Object.entries(value)) {
    if (Object.hasOwn(schema.fields, key)) known[key] = knownPart(schema.fields[key], item);
  }
  return known;
}

/** Returns the tidied value, or throws an `invalid` refusal that names the field. */
export function parse<S extends Schema>(schema: S, value: unknown): InferType<S> {
  try {
    return schema.validateSync(knownPart(schema, value), { disableStackTrace: true });
  } catch (error) {
    if (error instanceof ValidationError) throw invalid(error.path || 'body', error.message);
    throw error;
  }
}
