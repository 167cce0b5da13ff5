import { distinctTexts, endOfFarmDay, farmDay, fields, parse, startOfFarmDay, stockingSchema } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { Button, Heading } from '@/components';
import { DayStartField, NumberField, Pair, TextField } from '@/components/forms';
import { useUnits } from '@/hooks/useFarmLists';
import { now } from '@/services/clock';
import { useCan } from '@/store/hooks';
import { EntryFrame } from '../components/EntryFrame';
import { useEntryScope } from '../components/entryScreen';
import { MixChoice } from '../components/MixChoice';
import { UnitField } from '../components/UnitField';
import { INTO_FIELD, destinationOf } from '../destination';
import type { FormEvent } from '../entries';
import { batchesIn } from '../hooks/useBatchForm';
import { CHOOSE, ENTRY_FIELDS, useEntryForm } from '../hooks/useEntryForm';

const schema = stockingSchema.shape({ ...ENTRY_FIELDS, ...INTO_FIELD, unit_id: fields.id().required(CHOOSE) });

export function StockingForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, farm, params, idFor } = useEntryScope<'stocking'>();
  const { tz } = farm.farm;
  const units = useUnits();
  const canAddUnit = useCan('administer');
  const [openedAt] = useState(now);
  const entry = useEntryForm(schema, {
    at: startOfFarmDay(farmDay(openedAt, tz), tz),
    unit_id: params.unitId ?? (units.length === 1 ? units[0]?.id : null),
    species: '',
    count: null,
    avg_weight_g: null,
    hatchery: '',
    code: '',
    seed_lot: '',
    into: null,
  });

  const batch_id = draft.start?.batch_id ?? idFor('batch');
  // A unit is often emptied and stocked again on one day, so it is the day's end that tells what the fish meet.
  const [dayEnd] = [endOfFarmDay(farmDay(entry.at, tz), tz), openedAt].sort() as [string];
  const { unit_id: unitId, species, into } = entry.typed;
  const destination = draft.start
    ? null
    : destinationOf(farm, { unitId, at: dayEnd, species, into, ownIds: [batch_id] });
  const toEvents = (values: InferType<typeof schema>): FormEvent[] => {
    const stocking: FormEvent = { type: 'stocking', batch_id, at: values.at, payload: parse(stockingSchema, values) };
    if (!destination?.target) return [stocking];
    const payload = { mode: 'merge', target_batch_id: destination.target.id } as const;
    return [stocking, { type: 'transfer', batch_id, at: dayEnd, payload }];
  };

  const states = batchesIn(farm).map((batch) => batch.state);
  return (
    <EntryFrame entry={entry} toEvents={toEvents}>
      <UnitField name="unit_id" label={t('common.unit')} at={dayEnd} />
      {!units.length && canAddUnit && (
        <Button
          kind="outline"
          icon="add"
          label={t('entry.stocking.addUnit')}
          onPress={() => navigation.navigate('UnitForm')}
        />
      )}
      <DayStartField name="at" />
      <TextField
        name="species"
        label={t('entry.stocking.species')}
        suggestions={distinctTexts(states.map((state) => state.species))}
      />
      <Pair>
        <NumberField name="count" label={t('entry.stocking.count')} meaning="count" />
        <NumberField name="avg_weight_g" label={t('entry.averageWeight')} meaning="measure" unit="g" />
      </Pair>
      {destination && species ? <MixChoice name="into" destination={destination} /> : null}
      <Heading>{t('entry.stocking.origin')}</Heading>
      <TextField
        name="hatchery"
        label={t('entry.stocking.hatchery')}
        autoCapitalize="words"
        suggestions={distinctTexts(states.flatMap((state) => state.origins.map((origin) => origin.hatchery)))}
      />
      <TextField name="seed_lot" label={t('entry.stocking.seedLot')} autoCorrect={false} optional />
      <TextField
        name="code"
        label={t('entry.stocking.code')}
        hint={t(draft.original ? 'entry.stocking.codeKept' : 'entry.stocking.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
    </EntryFrame>
  );
}
