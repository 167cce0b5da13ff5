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
  failure: Failure | null;
}

/** Checks and saves a form, once: a second tap does nothing while the first is at work, or after it succeeded. */
export function useSubmit<Values extends FieldValues>(form: SchemaForm<Values>, save: Save<Values>): Submission {
  const isLocked = useRef(false);
  const [isBusy, setBusy] = useState(false);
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

  const checkAndSave = async (): Promise<void> => {
    setFailure(null);
    setBusy(true);
    let isSaved = false;
    await form
      .handleSubmit(async (values) => {
        isSaved = (await save(values)) !== false;
      })()
      .catch((error: unknown) => showFailure(toFailure(error)));
    isLocked.current = isSaved;
    setBusy(isSaved);
  };

  const submit = (): void => {
    if (isLocked.current) return;
    isLocked.current = true;
    // Inside the tap's own event, React would draw the form again at each step of the save.
    setTimeout(checkAndSave);
  };

  return { submit, isBusy, failure };
}
