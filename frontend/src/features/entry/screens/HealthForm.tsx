import {
  HEALTH_KINDS,
  distinctTexts,
  farmDay,
  fields,
  healthSchema,
  parse,
  releaseDayOf,
  type Batch,
  type Day,
  type Payloads,
} from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InferType } from 'yup';
import { Notice } from '@/components';
import { DayField, Field, NumberField, Pair, PillField, TextField, TickCard, useField } from '@/components/forms';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useCan } from '@/store/hooks';
import { BatchFrame } from '../components/BatchFrame';
import { useEntryScope } from '../components/entryScreen';
import type { FormEvent } from '../entries';
import { batchesIn, useBatchForm } from '../hooks/useBatchForm';
import { ENTRY_FIELDS, fieldOf } from '../hooks/useEntryForm';
import { coTreated, copiedAt, unitMates, type Companion } from '../sharedTreatment';

const MOST_BATCHES = 500;
const schema = healthSchema.shape({
  ...ENTRY_FIELDS,
  left_out: fields.list(fields.id().required(), MOST_BATCHES),
  product: fieldOf(healthSchema, 'product').when('kind', ([kind], product) =>
    kind === 'quarantine' ? product : product.required(fields.REQUIRED),
  ),
  // A medicine's period has no default: a 0 that nobody chose would let treated fish go.
  withdrawal_days: fieldOf(healthSchema, 'withdrawal_days').when('kind', ([kind], days) =>
    kind === 'quarantine' ? days.default(0) : days,
  ),
});

const codesOf = (companions: Companion[]): string => companions.map(({ batch }) => batch.code).join(', ');

/** Every companion is ticked until the user leaves it out. */
function Companions({ label, companions }: { label: string; companions: Companion[] }): ReactElement {
  const [{ value, onChange }] = useField('left_out');
  const leftOut: string[] = value;
  return (
    <Field label={label}>
      <View className="gap-2">
        {companions.map(({ batch: { id, code, state } }) => (
          <TickCard
            key={id}
            role="checkbox"
            label={code}
            detail={state.species}
            checked={!leftOut.includes(id)}
            onPress={() => onChange(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id])}
          />
        ))}
      </View>
    </Field>
  );
}

function useReleaseText(record: Payloads['health'] | null): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (!record) return undefined;
  const release = releaseDayOf(record);
  if (!release) return t('entry.health.openHold');
  return release > record.start ? t('entry.health.release', { day: format.day(release) }) : t('entry.health.noHold');
}

export function HealthForm(): ReactElement {
  const { t } = useTranslation();
  const { draft, farm, params } = useEntryScope<'health'>();
  const { original } = draft;
  const today = farmDay(useNow(), farm.farm.tz);
  const entry = useBatchForm(schema, {
    kind: HEALTH_KINDS.find((name) => name === params.kind) ?? 'treatment',
    product: '',
    dose: '',
    start: today,
    end: null,
    withdrawal_days: null,
    left_out: [],
  });
  const { form, typed, valid, batch } = entry;
  const { kind, start, end } = typed;
  const isQuarantine = kind === 'quarantine';
  const mates = batch && kind && start && !draft.start ? unitMates(farm, batch, { kind, start, end }) : [];
  const concerned = batch && original && !params.recordId ? coTreated(farm, batch, original) : mates;
  const companions = concerned.filter((other) => !other.batch.closed);
  const included = companions.filter((other) => !typed.left_out?.includes(other.batch.id));
  const [codes, closedCodes] = [included, concerned.filter((other) => other.batch.closed)].map(codesOf);
  const headline = useReleaseText(valid && parse(healthSchema, valid));

  const toEvents = (values: InferType<typeof schema>, own: Batch): FormEvent[] => {
    const record = { type: 'health' as const, payload: parse(healthSchema, values) };
    const copies = included.map(({ batch: given, original: replaced }) => ({
      ...record,
      batch_id: given.id,
      at: replaced && values.at === original?.at ? replaced.at : copiedAt(given, values.at),
      original: replaced,
    }));
    return [{ ...record, batch_id: own.id, at: values.at }, ...copies];
  };

  const followDate = (day: Day, before: Day): void => {
    if (!draft.start && start === before) form.setValue('start', day, { shouldDirty: true });
  };
  const endToday = (): void => {
    form.setValue('end', today, { shouldDirty: true });
    if (!form.getValues('reason' as never)) form.setValue('reason' as never, t('entry.health.ended') as never);
  };
  const isOpen = original && !releaseDayOf(original.payload) && !end;
  const mayNotShorten = !useCan('administer') && original && releaseDayOf(original.payload) !== null;

  return (
    <BatchFrame
      entry={entry}
      toEvents={toEvents}
      headline={headline}
      remark={codes && t('entry.health.alsoFor', { codes })}
      onDayChange={followDate}
      top={
        isOpen && (
          <Notice
            tone="warning"
            text={t('entry.health.stillOpen')}
            action={{ label: t('entry.health.endToday'), onPress: endToday }}
          />
        )
      }
    >
      {mayNotShorten && <Notice text={t('entry.health.onlyAdmin')} />}
      <PillField
        name="kind"
        label={t('entry.health.kind')}
        options={HEALTH_KINDS.map((value) => ({ value, label: t(`common.eventType.${value}`) }))}
      />
      {(!isQuarantine || Boolean(typed.product || typed.dose)) && (
        <>
          <TextField
            name="product"
            label={t('entry.health.product')}
            suggestions={distinctTexts(batchesIn(farm).flatMap(({ health }) => health.map((record) => record.product)))}
          />
          <TextField name="dose" label={t('entry.health.dose')} optional />
        </>
      )}
      <Pair>
        <DayField name="start" label={t('entry.health.start')} future />
        <DayField name="end" label={t('entry.health.end')} future optional />
      </Pair>
      <NumberField
        name="withdrawal_days"
        label={t('entry.health.withdrawal')}
        hint={t(isQuarantine ? 'entry.health.afterEnd' : 'entry.health.withdrawalHint')}
        meaning="count"
        optional={isQuarantine}
      />
      {companions.length > 0 && (
        <Companions label={t(original ? 'entry.health.alsoCorrect' : 'entry.health.shared')} companions={companions} />
      )}
      {closedCodes ? (
        <Notice
          tone="warning"
          title={t('entry.health.closed', { codes: closedCodes })}
          text={t('entry.health.closedHint')}
        />
      ) : null}
    </BatchFrame>
  );
}
