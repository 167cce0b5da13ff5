import { fields, parse, sampleAverage, samplingSchema, sumOfScoops } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { NumberField, Pair } from '@/components/forms';
import { useFormat } from '@/hooks/useFormat';
import { BatchFrame } from '../components/BatchFrame';
import { useEntryScope } from '../components/entryScreen';
import { RowGroup } from '../components/RowGroup';
import { useBatchForm } from '../hooks/useBatchForm';
import { ENTRY_FIELDS } from '../hooks/useEntryForm';

const MOST_SCOOPS = 50;
const schema = fields.record({ ...ENTRY_FIELDS, scoops: fields.list(samplingSchema, MOST_SCOOPS) });
const BLANK_SCOOP = { sample_count: null, total_weight_g: null };

export function SamplingForm(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { start } = useEntryScope<'sampling'>().draft;
  const entry = useBatchForm(schema, { scoops: [start ? parse(samplingSchema, start.payload) : BLANK_SCOOP] });
  const scoops = useFieldArray({ control: entry.form.control, name: 'scoops' });
  const sum = entry.valid && sumOfScoops(entry.valid.scoops);
  const remark =
    sum &&
    t('entry.sampling.average', {
      count: sum.sample_count,
      weight: format.grams(sampleAverage(sum)),
    });
  return (
    <BatchFrame
      entry={entry}
      remark={remark ?? undefined}
      toEvents={({ at, note, scoops: weighed }, { id }) => [
        { type: 'sampling', batch_id: id, at, payload: { ...sumOfScoops(weighed), note } },
      ]}
    >
      {scoops.fields.map(({ id }, n) => (
        <RowGroup
          key={id}
          title={t('entry.sampling.scoop', { number: n + 1 })}
          onRemove={scoops.fields.length > 1 ? () => scoops.remove(n) : undefined}
        >
          <Pair>
            <NumberField name={`scoops.${n}.sample_count`} label={t('entry.sampling.count')} meaning="count" />
            <NumberField
              name={`scoops.${n}.total_weight_g`}
              label={t('entry.sampling.weight')}
              meaning="measure"
              unit="g"
            />
          </Pair>
        </RowGroup>
      ))}
      {scoops.fields.length < MOST_SCOOPS && (
        <Button kind="outline" icon="add" label={t('entry.sampling.add')} onPress={() => scoops.append(BLANK_SCOOP)} />
      )}
    </BatchFrame>
  );
}
