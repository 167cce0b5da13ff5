import { mortalitySchema, parse } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/forms';
import { BatchFrame } from '../components/BatchFrame';
import { CauseField, DEFAULT_CAUSE } from '../components/CauseField';
import { useBatchForm } from '../hooks/useBatchForm';
import { ENTRY_FIELDS } from '../hooks/useEntryForm';

const schema = mortalitySchema.shape(ENTRY_FIELDS);

export function MortalityForm(): ReactElement {
  const { t } = useTranslation();
  const entry = useBatchForm(schema, { count: null, cause: DEFAULT_CAUSE });
  return (
    <BatchFrame
      entry={entry}
      toEvents={(values, { id }) => [
        { type: 'mortality', batch_id: id, at: values.at, payload: parse(mortalitySchema, values) },
      ]}
    >
      <NumberField name="count" label={t('entry.deaths.count')} meaning="count" autoFocus />
      <CauseField name="cause" />
    </BatchFrame>
  );
}
