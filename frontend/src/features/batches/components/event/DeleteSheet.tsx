import { deletionSchema, fields, type Entry, type LedgerEvent } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '@/components';
import { TextField, useSchemaForm, useSubmit } from '@/components/forms';
import { ChangePreview } from '@/features/entry/components/ChangePreview';
import { useWayOut } from '@/features/entry/hooks/useWayOut';
import { useEntrySaver } from '@/hooks/useEntrySaver';
import { useRefusalText } from '@/hooks/useRefusalText';
import { newId } from '@/services/ids';

const reasonSchema = deletionSchema.pick(['reason']).shape({ reason: fields.text().required(fields.REQUIRED) });
const USUAL_REASONS = ['twice', 'batch', 'never'] as const;

interface DeleteSheetProps {
  event: LedgerEvent;
  sentence: string;
  /** False while another screen is on top, such as the entry that is in the way. What was typed stays. */
  isInView: boolean;
  onClose(): void;
  onDeleted(): void;
}

export function DeleteSheet({ event, sentence, isInView, onClose, onDeleted }: DeleteSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const saveEntries = useEntrySaver();
  const refusalText = useRefusalText();
  const wayOut = useWayOut();
  // The sheet keeps the event as it was, since the screen's own is struck through as soon as this is queued.
  const [{ client_id, original }] = useState(() => ({ client_id: newId(), original: event }));
  const deletion = (reason?: string): Entry => ({
    path: '/event-deletions',
    body: { client_id, event_id: original.id, reason },
    original,
  });
  const form = useSchemaForm(reasonSchema, { reason: '' });
  const { submit, isBusy, failure } = useSubmit(form, async ({ reason }) => {
    const isSaved = await saveEntries([deletion(reason)]);
    if (isSaved) onDeleted();
    return isSaved;
  });

  if (!isInView) return null;
  return (
    <Sheet title={t('events.event.deleteTitle')} onClose={onClose}>
      <Text variant="strong">{sentence}</Text>
      {failure ? (
        <Notice tone="error" text={refusalText(failure)} action={wayOut(failure)} />
      ) : (
        <ChangePreview entries={isBusy ? [] : [deletion()]} />
      )}
      <FormProvider {...form}>
        <TextField
          name="reason"
          label={t('common.reason')}
          hint={t('events.event.deleteHint')}
          suggestions={USUAL_REASONS.map((name) => t(`events.event.reasons.${name}`))}
        />
      </FormProvider>
      <Button kind="danger" size="large" label={t('events.event.deleteYes')} busy={isBusy} onPress={submit} />
    </Sheet>
  );
}
