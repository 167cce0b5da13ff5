import { fields, samplingSchema, type Instant } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField, NumberField, Pair, useField } from '@/components/forms';
import type { FormEvent } from '../entries';
import { onlyIf } from '../hooks/useEntryForm';

export const STAYS_FIELDS = {
  weighs_rest: fields.flag(),
  rest: onlyIf('weighs_rest', true, samplingSchema),
};
export const BLANK_STAYS = { weighs_rest: false, rest: { sample_count: null, total_weight_g: null } as never };

interface Stays {
  at: Instant;
  rest?: { sample_count: number; total_weight_g: number };
}

/** The sampling of the fish that stay, if there is one. It goes behind the transfers. */
export function samplingOfRest({ at, rest }: Stays, batch_id: string): FormEvent[] {
  return rest ? [{ type: 'sampling', batch_id, at, payload: rest }] : [];
}

/** Taking out a grade does not change the average on the books, so the rest should be weighed. */
export function WhatStays(): ReactElement {
  const { t } = useTranslation();
  const [{ value: isWeighed }] = useField('weighs_rest');
  return (
    <>
      <CheckField name="weighs_rest" label={t('entry.stays.offer')} hint={t('entry.stays.why')} />
      {isWeighed && (
        <Pair>
          <NumberField name="rest.sample_count" label={t('entry.sampling.count')} meaning="count" />
          <NumberField name="rest.total_weight_g" label={t('entry.sampling.weight')} meaning="measure" unit="g" />
        </Pair>
      )}
    </>
  );
}
