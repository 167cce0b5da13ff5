import { recountSchema } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/forms';
import { BatchFrame } from '../components/BatchFrame';
import { useEntryScope } from '../components/entryScreen';
import { useBatchForm } from '../hooks/useBatchForm';
import { ENTRY_FIELDS } from '../hooks/useEntryForm';

const schema = recountSchema.shape(ENTRY_FIELDS);

export function RecountForm(): ReactElement {
  const { t } = useTranslation();
  const { params } = useEntryScope();
  const entry = useBatchForm(schema, { count: Number(params.count) || null });
  return (
    <BatchFrame
      entry={entry}
      toEvents={({ at, count, note }, { id }) => [{ type: 'recount', batch_id: id, at, payload: { count, note } }]}
    >
      <NumberField
        name="count"
        label={t('entry.recount.count')}
        hint={t(params.at ? 'entry.recount.beforeEntry' : 'entry.recount.hint')}
        meaning="count"
        autoFocus
      />
    </BatchFrame>
  );
}
