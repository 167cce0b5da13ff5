import {
  breachesIn,
  farmDay,
  healthPhaseOn,
  viewBatch,
  type HealthRecord,
  type LedgerEvent,
  type SharedBook,
} from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Notice, Screen } from '@/components';
import { NeedsSignal } from '@/features/sync/components/NeedsSignal';
import { useSyncedText } from '@/features/sync/hooks/useSyncedText';
import { useNow } from '@/hooks/useNow';
import { useCan, useFarm, useOnline } from '@/store/hooks';
import { useHealthEntriesQuery } from '../../store/eventApi';
import { BreachNotice } from '../BreachNotice';
import { HoldNotice } from '../holds';
import { HealthCard } from './HealthCard';

export function HealthTab({ book }: { book: SharedBook }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm, books } = useFarm();
  const now = useNow();
  const isOnline = useOnline();
  const syncedText = useSyncedText();
  const { batch } = book;
  const today = farmDay(now, farm.tz);
  const { hold, count_current } = viewBatch(batch, now, farm.tz);
  const breaches = breachesIn(book);
  const add =
    useCan('manage_batches') && !batch.closed
      ? { label: t('batches.health.add'), onPress: () => navigation.navigate('HealthForm', { batchId: batch.id }) }
      : undefined;

  // A batch carries the days of each record. Its dose is in the event, which the phone may no longer have.
  const onDevice = ({ id, batch_id }: HealthRecord): LedgerEvent | undefined =>
    books[batch_id]?.lines.find((line) => line.id === id);
  const query = useHealthEntriesQuery(batch.health.every(onDevice) ? skipToken : batch.id);
  const eventOf = (record: HealthRecord): LedgerEvent | undefined =>
    onDevice(record) ?? query.currentData?.items.find(({ id }) => id === record.id);

  const isOver = (record: HealthRecord): number => Number(healthPhaseOn(record, today) === 'released');
  const records = [...batch.health].reverse().sort((a, b) => isOver(a) - isOver(b));
  return (
    <Screen add={records.length > 0 ? add : undefined}>
      {breaches.length > 0 && <BreachNotice harvests={breaches} />}
      {count_current > 0 && hold && <HoldNotice hold={hold} batchId={batch.id} />}
      {count_current > 0 && !hold && records.length > 0 && <Notice tone="green" text={t('batches.health.clear')} />}
      {!isOnline && <Notice icon="cloud-offline-outline" title={syncedText} text={t('batches.health.asOfSync')} />}
      {query.isError && !records.every(eventOf) && (
        <NeedsSignal text={t('batches.health.dosesNeedSignal')} query={query} />
      )}
      {records.map((record) => (
        <HealthCard key={record.id} batchId={batch.id} record={record} event={eventOf(record)} today={today} />
      ))}
      {records.length === 0 && (
        <Empty
          icon="medkit-outline"
          title={t('batches.health.none')}
          hint={t('batches.health.noneHint')}
          action={add}
        />
      )}
    </Screen>
  );
}
