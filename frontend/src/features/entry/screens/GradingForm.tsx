import { fields, splitSchema, type Batch } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { Button } from '@/components';
import { NumberField, Pair } from '@/components/forms';
import { useFormat } from '@/hooks/useFormat';
import { BatchFrame } from '../components/BatchFrame';
import { useEntryScope } from '../components/entryScreen';
import { MixChoice } from '../components/MixChoice';
import { RowGroup } from '../components/RowGroup';
import { UnitField } from '../components/UnitField';
import { BLANK_STAYS, STAYS_FIELDS, WhatStays, samplingOfRest } from '../components/WhatStays';
import { INTO_FIELD, destinationOf, transferPayload, type Destination } from '../destination';
import type { FormEvent } from '../entries';
import { useBatchForm } from '../hooks/useBatchForm';
import { CHOOSE, ENTRY_FIELDS } from '../hooks/useEntryForm';

const MOST_GRADES = 12;
const gradeSchema = splitSchema
  .pick(['count', 'avg_weight_g'])
  .shape({ ...INTO_FIELD, target_unit_id: fields.id().required(CHOOSE) });
const schema = fields.record({ ...ENTRY_FIELDS, ...STAYS_FIELDS, grades: fields.list(gradeSchema, MOST_GRADES) });
const BLANK_GRADE = { target_unit_id: null, into: null, count: null, avg_weight_g: null };

/** Splits a batch into several units at once. Each grade is a transfer of its own, and is corrected as one. */
export function GradingForm(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { farm, idFor } = useEntryScope();
  const entry = useBatchForm(schema, { ...BLANK_STAYS, grades: [BLANK_GRADE] });
  const { batch, before, typed, at } = entry;
  const grades = useFieldArray({ control: entry.form.control, name: 'grades' });

  const destinationFor = (grade?: { target_unit_id?: string | null; into?: string | null }): Destination =>
    destinationOf(farm, {
      unitId: grade?.target_unit_id,
      at,
      species: batch?.state.species,
      into: grade?.into,
      ownIds: [batch?.id],
    });
  const toEvents = (values: InferType<typeof schema>, { id }: Batch): FormEvent[] => [
    ...values.grades.map((grade, n): FormEvent => {
      const payload = transferPayload(
        { ...grade, note: values.note },
        destinationFor(grade).target,
        idFor(`child ${n}`),
      );
      return { type: 'transfer', batch_id: id, at: values.at, payload };
    }),
    ...samplingOfRest(values, id),
  ];

  return (
    <BatchFrame entry={entry} toEvents={toEvents}>
      {grades.fields.map(({ id }, n) => (
        <RowGroup
          key={id}
          title={t('entry.grading.grade', { number: n + 1 })}
          onRemove={grades.fields.length > 1 ? () => grades.remove(n) : undefined}
        >
          <Pair>
            <NumberField name={`grades.${n}.count`} label={t('entry.transfer.count')} meaning="count" />
            <NumberField
              name={`grades.${n}.avg_weight_g`}
              label={t('entry.averageWeight')}
              hint={before ? t('entry.grading.ifEmpty', { weight: format.grams(before.avg_weight_g) }) : undefined}
              meaning="measure"
              unit="g"
            />
          </Pair>
          <UnitField name={`grades.${n}.target_unit_id`} label={t('entry.transfer.to')} at={at} />
          <MixChoice name={`grades.${n}.into`} destination={destinationFor(typed.grades?.[n])} />
        </RowGroup>
      ))}
      {grades.fields.length < MOST_GRADES && (
        <Button kind="outline" icon="add" label={t('entry.grading.add')} onPress={() => grades.append(BLANK_GRADE)} />
      )}
      <WhatStays />
    </BatchFrame>
  );
}
