import { fields, problem, type Instant } from '@aquafarm/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { mixed, type AnyObjectSchema, type InferType, type Schema } from 'yup';
import { useSchemaForm, useValidValues, type Draft, type SchemaForm } from '@/components/forms';
import { now } from '@/services/clock';
import { useEntryScope } from '../components/entryScreen';

/** The fields of every event form. A form's schema adds its own to them. */
export const ENTRY_FIELDS = { at: fields.instant().required(fields.REQUIRED), note: fields.text() };

/** The error of a choice that was not made. */
export const CHOOSE = problem('not_id');

const REASON_FIELD = { reason: fields.text().required(fields.REQUIRED) };

export interface EntryForm<Values extends object> {
  form: SchemaForm<Values>;
  /** The values as they stand. */
  typed: Draft<Values>;
  /** The same once they pass the schema. A correction's reason may still be missing. */
  valid: Values | null;
  /** The entry's time, or the one that the form opened with while the typed one cannot be read. */
  at: Instant;
}

/** A field that counts only while another has a certain value. Otherwise it is left out, whatever was typed in it. */
export function onlyIf<S extends Schema>(other: string, is: unknown, schema: S): Schema<InferType<S> | undefined> {
  return mixed().when(other, { is, then: () => schema, otherwise: () => mixed().transform(() => undefined) }) as never;
}

/** One field of a payload's schema, so that its limits are stated once. */
export function fieldOf<S extends AnyObjectSchema, Name extends keyof InferType<S>>(
  schema: S,
  name: Name,
): Schema<InferType<S>[Name]> {
  return schema.fields[name as string] as never;
}

export function readableOr(at: unknown, fallback: Instant): Instant {
  return typeof at === 'string' && ENTRY_FIELDS.at.isValidSync(at) ? at : fallback;
}

/** A form with a time, a note and, for a correction, a reason. It starts from the draft's values over `blank`. */
export function useEntryForm<S extends AnyObjectSchema>(
  schema: S,
  blank: Draft<InferType<S>>,
): EntryForm<InferType<S>> {
  const { draft, params } = useEntryScope();
  const [defaults] = useState(() => ({
    note: '',
    at: readableOr(params.at, now()),
    ...blank,
    ...draft.start?.payload,
    ...(draft.start && { at: draft.start.at }),
    reason: draft.reason ?? '',
  }));
  const form = useSchemaForm((draft.original ? schema.shape(REASON_FIELD) : schema) as S, defaults);
  const typed = useWatch({ control: form.control }) as Draft<InferType<S>>;
  const valid = useValidValues(form, schema);

  // An error can be mended by another field, or its own field can leave the form. Neither would clear it.
  const isValid = valid !== null;
  useEffect(() => {
    if (isValid) form.clearErrors();
  }, [form, isValid]);

  return { form, typed, valid, at: readableOr(typed.at, defaults.at) };
}
