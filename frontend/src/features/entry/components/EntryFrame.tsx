import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type WayOut } from '@/components';
import { FormScreen, TextField } from '@/components/forms';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useEntrySaver } from '@/hooks/useEntrySaver';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useTitle } from '@/hooks/useTitle';
import type { Failure } from '@/services/http';
import { showToast } from '@/services/toast';
import { toEntries, type EventEntry, type FormEvent } from '../entries';
import type { EntryForm } from '../hooks/useEntryForm';
import { usePreview } from '../hooks/usePreview';
import { useSlipQuestion } from '../hooks/useSlipQuestion';
import { useWayOut } from '../hooks/useWayOut';
import { previewOf } from '../preview';
import { Changes } from './Changes';
import { useEntryScope } from './entryScreen';
import { LiveResult, type ResultWords } from './LiveResult';

interface EntryFrameProps<Values extends object> extends ResultWords {
  entry: EntryForm<Values>;
  /** What the form's values record, in order. */
  toEvents(values: Values): FormEvent[];
  children: ReactNode;
}

/** All that event forms share: the live result, refusals and their ways out, the questions, corrections, and saving. */
export function EntryFrame<Values extends object>(props: EntryFrameProps<Values>): ReactElement {
  const { entry, toEvents, children, ...words } = props;
  const { t } = useTranslation();
  const { draft, farm, idFor } = useEntryScope();
  const device = useDevice();
  const saveEntries = useEntrySaver();
  const askAboutSlips = useSlipQuestion();
  const refusalText = useRefusalText();
  const wayOutOf = useWayOut();
  const entries = entry.valid ? toEntries(toEvents(entry.valid), draft, idFor) : [];
  const preview = usePreview(entries, farm);
  useTitle(draft.original && t('entry.correcting', { what: t(`common.eventType.${draft.original.type}`) }));

  const save = async (values: Values & { reason?: string }): Promise<boolean> => {
    const sent = toEntries(toEvents(values), draft, idFor, values.reason);
    const trial = previewOf(farm, sent, device.preview(sent));
    // The refusal is on show already, over the button.
    if (trial.refused) showToast(t('entry.notSaved'), 'error');
    if (trial.refused || !(await askAboutSlips(sent, trial))) return false;
    return saveEntries(sent);
  };

  const wayOut = (failure: Failure, refused: EventEntry | undefined): WayOut | undefined => {
    const way = wayOutOf(failure, refused?.body, draft.start !== undefined);
    const follow = (): void => {
      // Setting a value clears the server's refusal, so that the form comes back with a fresh result.
      entry.form.setValue('at' as never, entry.at as never);
      way?.onPress();
    };
    return way && { ...way, onPress: follow };
  };

  const refused = preview?.refused && { ...preview.refused, entry: preview.refused.entry as EventEntry };
  const isOfOneBatch = entries.every(({ body }) => body.batch_id === entries[0]?.body.batch_id);
  const result = refused ? (
    <Notice
      tone="error"
      title={isOfOneBatch ? undefined : farm.books[refused.entry.body.batch_id]?.batch.code}
      text={refusalText(refused.refusal)}
      action={wayOut(refused.refusal, refused.entry)}
    />
  ) : (
    preview && <LiveResult preview={preview} {...words} />
  );

  return (
    <FormScreen
      form={entry.form}
      save={save}
      result={result}
      wayOut={(failure: Failure & { index?: number }) => wayOut(failure, entries[failure.index ?? 0])}
    >
      {children}
      <TextField name="note" label={t('common.note')} optional />
      {draft.original && preview && !refused && !preview.isUnknown && <Changes preview={preview} />}
      {draft.original && <TextField name="reason" label={t('common.reason')} hint={t('entry.reasonHint')} />}
    </FormScreen>
  );
}
