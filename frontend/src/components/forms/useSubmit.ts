import { createContext, useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toFailure, type Failure } from '@/services/http';
import type { SchemaForm } from './useSchemaForm';

/** Saves a form's checked values. It throws to show a refusal, and resolves to false to stay on the form without one. */
export type Save<Values> = (values: Values) => Promise<unknown>;

/** Lets a field do what Save does. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

interface Submission {
  submit(): void;
  isBusy: boolean;
  isSaved: boolean;
  failure: Failure | null;
}

/** Checks and saves a form, once: a second tap does nothing while the first is at work, or after it succeeded. */
export function useSubmit<Values extends FieldValues>(form: SchemaForm<Values>, save: Save<Values>): Submission {
  const isLocked = useRef(false);
  const [status, setStatus] = useState<'open' | 'busy' | 'saved'>('open');
  const [failure, setFailure] = useState<Failure | null>(null);

  // A refusal speaks of the values that were sent.
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => setFailure(null) }), [form]);

  const showFailure = (shown: Failure): void => {
    const { code, field = '', problem } = shown;
    const name = field.replace(/\[(\d+)]/g, '.$1');
    if (code === 'invalid' && problem && name && form.getValues(name as never) !== undefined) {
      form.setError(name as never, { message: problem });
    } else setFailure(shown);
  };

  const submit = async (): Promise<void> => {
    if (isLocked.current) return;
    isLocked.current = true;
    setFailure(null);
    setStatus('busy');
    let isSaved = false;
    await form
      .handleSubmit(async (values) => {
        isSaved = (await save(values)) !== false;
      })()
      .catch((error: unknown) => showFailure(toFailure(error)));
    isLocked.current = isSaved;
    setStatus(isSaved ? 'saved' : 'open');
  };

  return { submit: () => void submit(), isBusy: status !== 'open', isSaved: status === 'saved', failure };
}
