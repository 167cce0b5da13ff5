import { fields, splitSchema, unitAt, type Batch, type Happening } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { NumberField, PillField } from '@/components/forms';
import { WithBook } from '@/features/batches/components/WithBook';
import { BatchFrame } from '../components/BatchFrame';
import { useEntryScope } from '../components/entryScreen';
import { MixChoice } from '../components/MixChoice';
import { UnitField } from '../components/UnitField';
import { BLANK_STAYS, STAYS_FIELDS, WhatStays, samplingOfRest } from '../components/WhatStays';
import { APART, INTO_FIELD, destinationOf, transferPayload } from '../destination';
import type { FormEvent } from '../entries';
import { useBatchForm } from '../hooks/useBatchForm';
import { CHOOSE, ENTRY_FIELDS, fieldOf, onlyIf } from '../hooks/useEntryForm';

const SHARES = ['all', 'some'] as const;

const schema = fields.record({
  ...ENTRY_FIELDS,
  ...INTO_FIELD,
  ...STAYS_FIELDS,
  share: fields.choice(SHARES),
  target_unit_id: fields.id().required(CHOOSE),
  count: onlyIf('share', 'some', fieldOf(splitSchema, 'count')),
  avg_weight_g: fieldOf(splitSchema, 'avg_weight_g'),
});

const shareOf = ({ payload }: Happening<'transfer'>): 'all' | 'some' =>
  'count' in payload && payload.count ? 'some' : 'all';

/** `joined` is the batch that the merge being corrected or mended went into. */
function Fields({ joined }: { joined?: Batch }): ReactElement {
  const { t } = useTranslation();
  const { draft, farm, idFor } = useEntryScope<'transfer'>();
  const { start } = draft;
  const entry = useBatchForm(schema, {
    ...BLANK_STAYS,
    share: start ? shareOf(start) : 'all',
    target_unit_id: start && joined ? (unitAt(joined, start.at) ?? joined.state.unit_id) : null,
    into: start ? (joined?.id ?? APART) : null,
    count: null,
    avg_weight_g: null,
  });
  const { batch, typed, at } = entry;
  const [childId = idFor('child')] = [start, draft.original].flatMap((event) =>
    event?.payload.mode === 'split' ? event.payload.child_batch_id : [],
  );
  const destination = destinationOf(farm, {
    unitId: typed.target_unit_id,
    at,
    species: batch?.state.species,
    into: typed.into,
    ownIds: [batch?.id, childId],
  });
  const isPart = typed.share === 'some';
  const offersSampling = typed.weighs_rest || (isPart && !start && Boolean(typed.avg_weight_g));

  const toEvents = (values: InferType<typeof schema>, { id }: Batch): FormEvent[] => [
    { type: 'transfer', batch_id: id, at: values.at, payload: transferPayload(values, destination.target, childId) },
    ...samplingOfRest(values, id),
  ];

  return (
    <BatchFrame entry={entry} toEvents={toEvents}>
      <PillField
        name="share"
        label={t('entry.transfer.share')}
        options={SHARES.map((value) => ({ value, label: t(`entry.transfer.${value}`) }))}
      />
      {isPart && <NumberField name="count" label={t('entry.transfer.count')} meaning="count" />}
      <UnitField name="target_unit_id" label={t('entry.transfer.to')} at={at} />
      {batch && <MixChoice name="into" destination={destination} />}
      {(isPart || destination.target || entry.form.formState.errors.avg_weight_g) && (
        <NumberField
          name="avg_weight_g"
          label={t('entry.transfer.weight')}
          hint={t('entry.transfer.weightHint')}
          meaning="measure"
          unit="g"
          optional
        />
      )}
      {offersSampling && <WhatStays />}
    </BatchFrame>
  );
}

export function TransferForm(): ReactElement {
  const payload = useEntryScope<'transfer'>().draft.start?.payload;
  if (payload?.mode !== 'merge') return <Fields />;
  return <WithBook batchId={payload.target_batch_id}>{({ batch }) => <Fields joined={batch} />}</WithBook>;
}
