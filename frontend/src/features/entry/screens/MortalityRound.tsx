import { fields, mortalitySchema, problem, unitAt, unitOccupied, type Batch } from '@aquafarm/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Empty, Notice } from '@/components';
import { MomentField, NumberField, SelectField, useField } from '@/components/forms';
import { sortByName } from '@/hooks/useFarmLists';
import { DEFAULT_CAUSE, useCauseOptions } from '../components/CauseField';
import { EntryFrame } from '../components/EntryFrame';
import { useEntryScope } from '../components/entryScreen';
import type { FormEvent } from '../entries';
import { batchesIn } from '../hooks/useBatchForm';
import { ENTRY_FIELDS, useEntryForm } from '../hooks/useEntryForm';

// 0 is what someone writes for a unit that they looked at, and records nothing.
const rowSchema = mortalitySchema.pick(['cause']).shape({ count: fields.whole(0) });

/** Its values are under the batch's id, so that a count stays with its batch when the list changes. */
const Row = memo(function Row({ id, label, hint }: { id: string; label: string; hint: string }): ReactElement {
  const { t } = useTranslation();
  const causes = useCauseOptions();
  const [{ value: count }] = useField(`deaths.${id}.count`);
  return (
    <View role="group" aria-label={label} className="gap-2 rounded-2xl border border-line bg-white p-3">
      <NumberField name={`deaths.${id}.count`} label={label} hint={hint} meaning="count" unit={t('entry.round.dead')} />
      {count > 0 && <SelectField name={`deaths.${id}.cause`} label={t('entry.deaths.cause')} options={causes} />}
    </View>
  );
});

/** The deaths of all stocked units, saved together. */
export function MortalityRound(): ReactElement {
  const { t } = useTranslation();
  const { farm } = useEntryScope();
  const batches = useMemo(() => batchesIn(farm), [farm]);
  const schema = useMemo(() => {
    const deaths = fields.record(Object.fromEntries(batches.map(({ id }) => [id, rowSchema])));
    return fields.record({
      ...ENTRY_FIELDS,
      deaths,
      some: fields
        .flag()
        .test('some', problem('no_values'), (_, { parent }) =>
          Object.values<{ count?: number }>(parent.deaths).some((row) => row.count),
        ),
    });
  }, [batches]);
  const blankRows = Object.fromEntries(batches.map(({ id }) => [id, { count: null, cause: DEFAULT_CAUSE }]));
  const entry = useEntryForm(schema, { deaths: blankRows as never });
  const { at, typed, valid, form } = entry;
  const { errors } = useFormState({ control: form.control });

  const unitOf = (batch: Batch): string => unitAt(batch, at) ?? batch.state.unit_id;
  const labelOf = (batch: Batch): string => `${farm.units[unitOf(batch)]?.name} · ${batch.code}`;
  // A count that was typed stays in view, whatever the date becomes.
  const isListed = (batch: Batch): boolean =>
    unitOccupied(batch, at) !== null || (typed.deaths?.[batch.id]?.count ?? 0) !== 0;
  const listed = sortByName(batches.filter(isListed), labelOf);

  const toEvents = (values: NonNullable<typeof valid>): FormEvent[] =>
    listed.flatMap(({ id }): FormEvent[] => {
      const { count, cause = DEFAULT_CAUSE } = values.deaths[id] ?? {};
      return count
        ? [{ type: 'mortality', batch_id: id, at: values.at, payload: { count, cause, note: values.note } }]
        : [];
    });
  const counts = Object.values(valid?.deaths ?? {}).flatMap((row) => row.count || []);
  const headline = t('entry.round.total', {
    dead: t('entry.round.deadFish', { count: counts.reduce((sum, count) => sum + count, 0) }),
    count: counts.length,
  });

  return (
    <EntryFrame entry={entry} toEvents={toEvents} headline={headline}>
      <MomentField name="at" />
      {errors.some && <Notice tone="error" text={t('entry.round.nothing')} />}
      {!listed.length && <Empty icon="fish-outline" title={t('entry.round.none')} hint={t('entry.round.noneHint')} />}
      <View className="gap-3">
        {listed.map((batch) => (
          <Row
            key={batch.id}
            id={batch.id}
            label={labelOf(batch)}
            hint={t('entry.round.present', {
              species: batch.state.species,
              fish: t('common.fish', { count: batch.state.count }),
            })}
          />
        ))}
      </View>
    </EntryFrame>
  );
}
