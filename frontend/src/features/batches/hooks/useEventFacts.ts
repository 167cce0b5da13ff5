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
      [t('events.field.dose'), dose],
      [t('events.field.start'), format.day(start)],
      [t('events.field.end'), end ? format.day(end) : !release && t('batches.health.noEnd')],
      [t('events.field.withdrawal'), t('common.days', { count: withdrawal_days })],
      [t('events.field.release'), release ? format.day(release) : undefined],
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
    t('events.field.fish'),
    count === undefined ? t('events.field.allFish') : format.number(count),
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
          [t('events.field.seedLot'), payload.seed_lot],
          [t('events.field.code'), payload.code],
        ];
      case 'sampling':
        return [fish(payload.sample_count), [t('events.field.totalWeight'), exact(payload.total_weight_g, 'g')]];
      case 'mortality':
        return [fish(payload.count), [t('events.field.cause'), words.cause(payload.cause)]];
      case 'transfer': {
        const receiver = receiverOf(event) ?? '';
        return [
          fish(payload.mode === 'whole' ? undefined : payload.count),
          [t('events.field.toUnit'), payload.mode !== 'merge' && units[payload.target_unit_id]?.name],
          [t('events.field.toBatch'), books[receiver]?.batch.code ?? codes[receiver]],
          [t('batches.figure.weight'), payload.mode !== 'whole' && exact(payload.avg_weight_g, 'g')],
        ];
      }
      case 'harvest':
        return [
          fish(payload.count),
          [t('events.field.estimated'), payload.count_estimated && t('events.field.yes')],
          [t('events.field.totalWeight'), exact(payload.total_kg, 'kg')],
          [t('events.field.final'), payload.final && t('events.field.yes')],
          [t('events.field.buyer'), payload.buyer],
        ];
      case 'recount':
        return [fish(payload.count)];
      case 'feeding':
        return [
          [t('events.field.feedLot'), feed_lots[payload.feed_lot_id]?.product],
          [t('batches.figure.feed'), exact(payload.kg, 'kg')],
        ];
      case 'health':
        return [
          [t('events.field.kind'), t(`common.eventType.${payload.kind}`)],
          [t('events.field.product'), payload.product],
          ...healthFacts(payload).map(({ label, value }): Pairs[number] => [label, value]),
        ];
    }
  };

  return (event) =>
    stated([
      [t('events.field.happened'), event.type === 'stocking' ? format.dayOf(event.at) : format.moment(event.at)],
      ...ofPayload(event),
      [t('common.note'), event.payload.note],
    ]);
}
