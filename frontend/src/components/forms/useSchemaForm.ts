import { parse } from '@aquafarm/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form's values while it is being filled in. An empty field is null, and an unreadable number is NaN. */
export type Draft<Values> = {
  [Name in keyof Values]?: Values[Name] extends (infer Row extends object)[] | undefined
    ? Draft<Row>[]
    : Values[Name] | null;
};

export type SchemaForm<Values extends FieldValues> = UseFormReturn<Draft<Values>, unknown, Values>;

/** A form that is checked by one of the domain's schemas. */
export function useSchemaForm<S extends AnyObjectSchema>(
  schema: S,
  defaults: Draft<InferType<S>>,
): SchemaForm<InferType<S>> {
  return useForm({
    resolver: yupResolver(schema) as never,
    defaultValues: defaults as DefaultValues<Draft<InferType<S>>>,
  });
}

/** The form's values as they stand, or null while they do not pass the schema. For working a result out live. */
export function useValidValues<S extends AnyObjectSchema>(
  form: SchemaForm<InferType<S>>,
  schema: S,
): InferType<S> | null {
  const values = useWatch({ control: form.control });
  try {
    return parse(schema, values);
  } catch {
    return null;
  }
}
