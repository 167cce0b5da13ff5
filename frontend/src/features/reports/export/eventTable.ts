import { farmDay, farmTime, kilograms, receiverOf, type FarmCopy, type TimelineEntry } from '@aquafarm/domain';
import type { EventWords } from '@/features/batches/hooks/useEventWords';
import type { Wording } from '../figures';
import { tableOf, type Table } from './table';

interface Particulars {
  fish?: number;
  kg?: number;
  /** What the other columns and the timeline's remark leave unsaid. */
  details?: (string | false | undefined)[];
}

function particularsOf(event: TimelineEntry, words: EventWords, { t, format }: Wording): Particulars {
  const { type, payload, parcel } = event;
  switch (type) {
    case 'stocking':
      return {
        fish: payload.count,
        kg: kilograms(payload.count, payload.avg_weight_g),
        details: [words.sentence(event), payload.seed_lot],
      };
    case 'sampling':
      return { fish: payload.sample_count, kg: payload.total_weight_g / 1000 };
    case 'mortality':
    case 'recount':
      return { fish: payload.count };
    case 'transfer': {
      const codes = { [event.batch_id]: event.batch_code, [receiverOf(event) ?? '']: event.receiver_code };
      const details = [words.sentence(event, { seenIn: event.seen_in, codes })];
      return { fish: parcel?.count, kg: parcel && kilograms(parcel.count, parcel.avg_weight_g), details };
    }
    case 'harvest': {
      const details = [event.hold_breach && t('plant.breach'), payload.count_estimated && t('reports.estimated')];
      return { fish: payload.count, kg: payload.total_kg, details };
    }
    case 'feeding':
      return { kg: payload.kg };
    case 'health': {
      const { product, dose, start, end, withdrawal_days: count } = payload;
      const days = end ? `${format.day(start)} – ${format.day(end)}` : format.day(start);
      return { details: [product, dose, days, t('reports.withdrawal', { count })] };
    }
  }
}

export function eventTable(
  events: TimelineEntry[],
  { farm: { tz }, people }: FarmCopy,
  words: EventWords,
  wording: Wording,
): Table {
  const { t } = wording;
  const lines = events.map((event) => ({ event, ...particularsOf(event, words, wording) }));
  const table = tableOf(t('reports.events'), lines, [
    { label: t('common.date'), cell: ({ event }) => farmDay(event.at, tz) },
    { label: t('common.time'), csvOnly: true, cell: ({ event }) => farmTime(event.at, tz) },
    { label: t('common.batch'), cell: ({ event }) => event.seen_in_code },
    {
      label: t('reports.column.event'),
      cell: ({ event }) => t(`common.eventType.${event.type === 'health' ? event.payload.kind : event.type}`),
    },
    { label: t('reports.column.fish'), decimals: 0, cell: ({ fish }) => fish },
    { label: t('reports.column.kg'), decimals: 2, cell: ({ kg }) => kg },
    {
      label: t('reports.column.details'),
      cell: ({ event, details = [] }) => [...details, words.remark(event)].filter(Boolean).join(' · '),
    },
    { label: t('reports.column.fishAfter'), decimals: 0, cell: ({ event }) => event.count_after },
    { label: t('reports.column.weightAfter'), decimals: 2, cell: ({ event }) => event.weight_after_g },
    { label: t('common.note'), csvOnly: true, cell: ({ event }) => event.payload.note },
    { label: t('reports.column.enteredBy'), csvOnly: true, cell: ({ event }) => people[event.user_id] },
  ]);
  return { ...table, remark: events.some(({ inherited }) => inherited) ? t('reports.inherited') : undefined };
}
