import {
  asFeeding,
  farmDay,
  feedingSchema,
  feedingsIn,
  fields,
  gramsOf,
  isExpired,
  kgLeft,
  lotToUse,
  rationAt,
  recordId,
  spanOfDay,
  toGrams,
  type Book,
  type Day,
  type Instant,
  type Ration,
} from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Text, type WayOut } from '@/components';
import { FormScreen, MomentField, NumberField, SelectField, TextField, useSchemaForm } from '@/components/forms';
import type { EventDraft } from '@/features/batches/components/WithEventDraft';
import { useEntrySaver } from '@/hooks/useEntrySaver';
import { useFormat } from '@/hooks/useFormat';
import { now } from '@/services/clock';
import { useFarm } from '@/store/hooks';
import { useFeedTables, useLots } from '../hooks/useFeed';
import { DayTotal, RationFigures } from './rationCards';

const moment = fields.instant().required(fields.REQUIRED);
const formSchema = feedingSchema.shape({ at: moment, reason: fields.text() });

interface DaySoFar {
  day: Day;
  ration: Ration | null;
  fed_g: number;
}

export function FeedingForm({ book, draft }: { book: Book; draft: EventDraft<'feeding'> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { farm, units, feed_lots } = useFarm();
  const [tables, lots, saveEntries] = [useFeedTables(), useLots(), useEntrySaver()];
  const { id: batch_id, code, state } = book.batch;
  const { start, original } = draft;

  // The day's other feedings: not the one corrected, nor this one once it is queued.
  const blank = draft.toEntry({ type: 'feeding', batch_id, at: now(), payload: { feed_lot_id: '', kg: 0 } });
  const dayAt = (at: Instant): DaySoFar => {
    const day = farmDay(at, farm.tz);
    const feedings = feedingsIn(book, spanOfDay(day, farm.tz));
    const others = feedings.filter(({ id }) => id !== original?.id && id !== recordId(blank));
    return { day, ration: rationAt(tables, book, at, farm.tz), fed_g: gramsOf(others) };
  };

  const suggestFor = ({ day, ration, fed_g }: DaySoFar): { feed_lot_id: string | null; kg: number | null } => {
    const lastLot = feed_lots[asFeeding(book.lines.findLast(asFeeding))?.payload.feed_lot_id ?? ''];
    const lot = lotToUse(lots, ration?.product ?? lastLot?.product, day);
    return { feed_lot_id: lot?.id ?? null, kg: (ration && kgLeft(ration, fed_g)) || null };
  };

  const [defaults] = useState(() => {
    if (start) return { note: '', ...start.payload, at: start.at, reason: draft.reason ?? '' };
    const at = now();
    return { ...suggestFor(dayAt(at)), at, note: '', reason: '' };
  });
  const form = useSchemaForm(formSchema, defaults);
  const { touchedFields } = form.formState;
  const [feedLotId, kg, at] = useWatch({ control: form.control, name: ['feed_lot_id', 'kg', 'at'] });
  const shown = dayAt(moment.isValidSync(at) ? at : defaults.at);
  const { day, ration, fed_g } = shown;
  const suggested = suggestFor(shown);
  const lot = feed_lots[feedLotId ?? ''];
  const offered = lots.filter((other) => other === lot || other.kg_on_hand > 0 || !isExpired(other, day));

  // A feeding entered late starts from its own day's ration. What the user chose stays.
  const followDay = (): void => {
    const moved = form.getValues('at');
    if (start || !moment.isValidSync(moved)) return;
    const next = suggestFor(dayAt(moved));
    if (kg === suggested.kg && !touchedFields.kg) form.setValue('kg', next.kg);
    if (feedLotId === suggested.feed_lot_id) form.setValue('feed_lot_id', next.feed_lot_id);
  };

  // The missing feed was received while this form waited.
  useEffect(() => {
    if (!feedLotId && suggested.feed_lot_id)
      form.setValue('feed_lot_id', suggested.feed_lot_id, { shouldValidate: true });
  }, [form, feedLotId, suggested.feed_lot_id]);

  // Once this feeding is queued or on record, the lot's kg no longer include it.
  const isDrawn = Boolean(start) || book.lines.some(({ id }) => id === recordId(blank));
  const otherLots = lots.filter((other) => other !== lot);
  const nextLot = lot && lotToUse(otherLots, lot.product, day);
  const lastKg = nextLot && !isDrawn && lot.kg_on_hand < (kg ?? 0) ? lot.kg_on_hand : 0;

  const receive: WayOut = {
    label: t('feed.stock.receiveStock'),
    onPress: () =>
      lot ? navigation.navigate('StockMoveForm', { feedLotId: lot.id }) : navigation.navigate('FeedLotForm'),
  };

  return (
    <FormScreen
      form={form}
      save={({ at: when, reason, ...payload }) =>
        saveEntries([draft.toEntry({ type: 'feeding', batch_id, at: when, payload }, reason)])
      }
      wayOut={(failure) => (failure.code === 'insufficient_stock' ? receive : undefined)}
      result={ration && <DayTotal ration={ration} total_g={fed_g + toGrams(Math.max(0, kg || 0))} />}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{units[state.unit_id]?.name}</Text>
          <Text variant="small" tone="muted">
            {[code, state.species, format.grams(state.avg_weight_g)].join(' · ')}
          </Text>
        </View>
        <Button
          kind="plain"
          size="small"
          label={t('feed.feeding.openBatch')}
          onPress={() => navigation.navigate('BatchDetail', { batchId: batch_id })}
        />
      </View>
      {ration ? <RationFigures ration={ration} fed_g={fed_g} /> : <Notice text={t('feed.noBand')} />}
      <NumberField name="kg" label={t('feed.feeding.kg')} unit="kg" meaning="measure" />
      <SelectField
        name="feed_lot_id"
        label={t('screens.FeedLot')}
        options={offered.map(({ id, product, kg_on_hand, expiry }) => ({
          value: id,
          label: [product, format.stock(kg_on_hand), format.day(expiry)].join(' · '),
        }))}
        hint={
          lot &&
          t('feed.feeding.lotHint', {
            kg: format.stock(lot.kg_on_hand),
            mm: format.number(lot.pellet_mm, 2),
            day: format.day(lot.expiry),
          })
        }
      />
      {lot && isExpired(lot, day) && (
        <Notice tone="warning" text={t('refusals.lotExpired', { day: format.day(lot.expiry) })} />
      )}
      {lastKg > 0 && (
        <Notice
          tone="warning"
          text={t('feed.feeding.lotRunsOut')}
          action={{
            label: t('feed.feeding.takeLast', { kg: format.stock(lastKg) }),
            onPress: () => form.setValue('kg', lastKg),
          }}
        />
      )}
      {!lot && ration && !suggested.feed_lot_id && (
        <Notice tone="warning" text={t('feed.feeding.noLot', { product: ration.product })} action={receive} />
      )}
      <MomentField name="at" onDayChange={followDay} />
      <TextField name="note" label={t('common.note')} optional />
      {original && <TextField name="reason" label={t('feed.feeding.reason')} optional />}
    </FormScreen>
  );
}
