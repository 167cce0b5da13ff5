import { receiverOf, releaseDayOf, type LedgerEvent, type Payloads } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useFarm } from '@/store/hooks';
import { useEventWords } from './useEventWords';

export interface EventFact {
  label: string;
  value: string;
}

type Pairs = [label: string, value: string | false | undefined][];

const stated = (pairs: Pairs): EventFact[] => pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));

/** A health record's dose and days. */
export function useHealthFacts(): (record: Payloads['health']) => EventFact[] {
  const { t } = useTranslation();
  const format = useFormat();
  return (record) => {
    const { dose, start, end, withdrawal_days } = record;
    const release = releaseDayOf(record);
    return stated([
      [t('batches.field.dose'), dose],
      [t('batches.field.start'), format.day(start)],
      [t('batches.field.end'), end ? format.day(end) : !release && t('batches.health.noEnd')],
      [t('batches.field.withdrawal'), t('common.days', { count: withdrawal_days })],
      [t('batches.field.release'), release ? format.day(release) : undefined],
    ]);
  };
}

/** All that was entered for an event, unrounded, so that two versions differ here if they differ at all. */
export function useEventFacts(codes: Record<string, string>): (event: LedgerEvent) => EventFact[] {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords();
  const healthFacts = useHealthFacts();
  const { units, books, feed_lots } = useFarm();
  const exact = (value: number | undefined, unit: string): string | undefined =>
    value === undefined ? undefined : `${format.number(value, 4)}\u00a0${unit}`;
  const fish = (count?: number): Pairs[number] => [
    t('batches.field.fish'),
    count === undefined ? t('batches.field.allFish') : format.number(count),
  ];

  const ofPayload = (event: LedgerEvent): Pairs => {
    const { type, payload } = event;
    switch (type) {
      case 'stocking':
        return [
          [t('common.unit'), units[payload.unit_id]?.name],
          [t('batches.figure.species'), payload.species],
          fish(payload.count),
          [t('batches.figure.weight'), exact(payload.avg_weight_g, 'g')],
          [t('batches.figure.hatchery', { count: 1 }), payload.hatchery],
          [t('batches.field.seedLot'), payload.seed_lot],
          [t('batches.field.code'), payload.code],
        ];
      case 'sampling':
        return [fish(payload.sample_count), [t('batches.field.totalWeight'), exact(payload.total_weight_g, 'g')]];
      case 'mortality':
        return [fish(payload.count), [t('batches.field.cause'), words.cause(payload.cause)]];
      case 'transfer': {
        const receiver = receiverOf(event) ?? '';
        return [
          fish(payload.mode === 'whole' ? undefined : payload.count),
          [t('batches.field.toUnit'), payload.mode !== 'merge' && units[payload.target_unit_id]?.name],
          [t('batches.field.toBatch'), books[receiver]?.batch.code ?? codes[receiver]],
          [t('batches.figure.weight'), payload.mode !== 'whole' && exact(payload.avg_weight_g, 'g')],
        ];
      }
      case 'harvest':
        return [
          fish(payload.count),
          [t('batches.field.estimated'), payload.count_estimated && t('batches.field.yes')],
          [t('batches.field.totalWeight'), exact(payload.total_kg, 'kg')],
          [t('batches.field.final'), payload.final && t('batches.field.yes')],
          [t('batches.field.buyer'), payload.buyer],
        ];
      case 'recount':
        return [fish(payload.count)];
      case 'feeding':
        return [
          [t('batches.field.feedLot'), feed_lots[payload.feed_lot_id]?.product],
          [t('batches.figure.feed'), exact(payload.kg, 'kg')],
        ];
      case 'health':
        return [
          [t('batches.field.kind'), t(`common.eventType.${payload.kind}`)],
          [t('batches.field.product'), payload.product],
          ...healthFacts(payload).map(({ label, value }): Pairs[number] => [label, value]),
        ];
    }
  };

  return (event) =>
    stated([
      [t('batches.field.happened'), event.type === 'stocking' ? format.dayOf(event.at) : format.moment(event.at)],
      ...ofPayload(event),
      [t('common.note'), event.payload.note],
    ]);
}
