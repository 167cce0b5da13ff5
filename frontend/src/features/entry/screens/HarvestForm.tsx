import {
  distinctTexts,
  estimatedCount,
  fields,
  gramsEach,
  harvestSchema,
  holdAt,
  sampleBehind,
  stockingSchema,
  type Payloads,
} from '@aquafarm/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { Notice } from '@/components';
import { CheckField, NumberField, Pair, PillField, TextField } from '@/components/forms';
import { HoldNotice } from '@/features/batches/components/holds';
import { useSyncedText } from '@/features/sync/hooks/useSyncedText';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/store/hooks';
import { BatchFrame } from '../components/BatchFrame';
import { useEntryScope } from '../components/entryScreen';
import { batchesAt, useBatchForm } from '../hooks/useBatchForm';
import { ENTRY_FIELDS, fieldOf, onlyIf } from '../hooks/useEntryForm';
import { recentEvents } from '../recentEvents';

const METHODS = ['counted', 'weighed'] as const;

const schema = harvestSchema.omit(['count', 'count_estimated']).shape({
  ...ENTRY_FIELDS,
  method: fields.choice(METHODS),
  count: onlyIf('method', 'counted', fieldOf(harvestSchema, 'count')),
  sample_g: onlyIf('method', 'weighed', fieldOf(stockingSchema, 'avg_weight_g')),
});

function payloadOf({ count, total_kg, sample_g, final, buyer, note }: InferType<typeof schema>): Payloads['harvest'] {
  const rest = { total_kg, final: final || undefined, buyer, note };
  if (!sample_g) return { ...rest, count: count as number };
  return { ...rest, count: estimatedCount(total_kg, sample_g), count_estimated: true };
}

/** A colleague may have entered a treatment that this device has not heard of. */
function OfflineNote(): ReactNode {
  const { t } = useTranslation();
  const synced = useSyncedText();
  if (useOnline()) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" text={t('entry.harvest.offline', { synced })} />;
}

export function HarvestForm(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, farm } = useEntryScope<'harvest'>();
  const estimated = draft.start?.payload.count_estimated ? draft.start.payload : undefined;
  const entry = useBatchForm(schema, {
    method: estimated ? 'weighed' : 'counted',
    count: null,
    total_kg: null,
    sample_g: estimated ? sampleBehind(estimated) : null,
    final: false,
    buyer: '',
  });
  const { batch, before, place, typed, valid } = entry;
  const hold = batch && holdAt(batch.health, place, farm.farm.tz);
  const harvest = valid && payloadOf(valid);
  const remark =
    harvest &&
    t(harvest.count_estimated ? 'entry.harvest.about' : 'entry.harvest.each', {
      fish: t('common.fish', { count: harvest.count }),
      weight: format.grams(valid.sample_g ?? gramsEach(harvest)),
    });
  const others = batchesAt(farm, before?.unit_id, place.at)
    .flatMap(({ id, code }) => (id === batch?.id ? [] : code))
    .join(', ');
  const lastWeighing = before && { weight: format.grams(before.avg_weight_g), day: format.dayOf(before.weighed_at) };

  return (
    <BatchFrame
      entry={entry}
      remark={remark ?? undefined}
      toEvents={(values, { id }) => [{ type: 'harvest', batch_id: id, at: values.at, payload: payloadOf(values) }]}
      top={
        <>
          {hold && <HoldNotice hold={hold} batchId={batch.id} />}
          <OfflineNote />
        </>
      }
    >
      <PillField
        name="method"
        label={t('entry.harvest.method')}
        options={METHODS.map((value) => ({ value, label: t(`entry.harvest.${value}`) }))}
      />
      <Pair>
        <NumberField name="total_kg" label={t('entry.harvest.kg')} meaning="measure" unit="kg" />
        {typed.method === 'counted' ? (
          <NumberField key="count" name="count" label={t('entry.harvest.count')} meaning="count" />
        ) : (
          <NumberField
            key="sample"
            name="sample_g"
            label={t('entry.harvest.sample')}
            hint={lastWeighing ? t('entry.harvest.lastWeighing', lastWeighing) : undefined}
            meaning="measure"
            unit="g"
          />
        )}
      </Pair>
      <CheckField
        name="final"
        label={t('entry.harvest.final')}
        hint={others ? t('entry.harvest.finalShared', { others }) : t('entry.harvest.finalHint')}
      />
      <TextField
        name="buyer"
        label={t('entry.harvest.buyer')}
        autoCapitalize="words"
        suggestions={distinctTexts(recentEvents(farm, 'harvest').map(({ payload }) => payload.buyer))}
        optional
      />
    </BatchFrame>
  );
}
