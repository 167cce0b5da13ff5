import {
  USUAL_CAUSES,
  farmDay,
  farmTime,
  kilograms,
  sameText,
  type FarmCopy,
  type TimelineEntry,
} from '@aquafarm/domain';
import type { TFunction } from 'i18next';
import { tableOf, type Table } from './table';

type Names = Pick<FarmCopy, 'farm' | 'units' | 'feed_lots' | 'people'>;

interface Particulars {
  fish?: number;
  kg?: number;
  details: (string | false | undefined)[];
}

function ofTransfer(event: TimelineEntry & { type: 'transfer' }, { units }: Names, t: TFunction): Particulars {
  const { payload, parcel, batch_code: from, receiver_code: to } = event;
  const unit = payload.mode === 'merge' ? undefined : units[payload.target_unit_id]?.name;
  return {
    fish: parcel?.count,
    kg: parcel && kilograms(parcel.count, parcel.avg_weight_g),
    details: [t(`reports.transfer.${payload.mode}`, { from, to, unit })],
  };
}

function particularsOf(event: TimelineEntry, names: Names, t: TFunction): Particulars {
  switch (event.type) {
    case 'stocking': {
      const { count, avg_weight_g, unit_id, hatchery, seed_lot } = event.payload;
      return {
        fish: count,
        kg: kilograms(count, avg_weight_g),
        details: [names.units[unit_id]?.name, hatchery, seed_lot],
      };
    }
    case 'sampling':
      return { fish: event.payload.sample_count, kg: event.payload.total_weight_g / 1000, details: [] };
    case 'mortality': {
      const { count, cause } = event.payload;
      const usual = USUAL_CAUSES.find((known) => sameText(known, cause));
      return { fish: count, details: [usual ? t(`common.cause.${usual}`) : cause] };
    }
    case 'transfer':
      return ofTransfer(event, names, t);
    case 'harvest': {
      const { count, total_kg, buyer, final, count_estimated } = event.payload;
      const breach = event.hold_breach && t('plant.breach');
      const details = [breach, final && t('reports.final'), count_estimated && t('reports.estimated'), buyer];
      return { fish: count, kg: total_kg, details };
    }
    case 'recount':
      return { fish: event.payload.count, details: [] };
    case 'feeding':
      return { kg: event.payload.kg, details: [names.feed_lots[event.payload.feed_lot_id]?.product] };
    case 'health': {
      const { kind, product, dose, start, end, withdrawal_days } = event.payload;
      const days = end || kind !== 'vaccine' ? `${start} – ${end ?? t('reports.noEnd')}` : start;
      return { details: [product, dose, days, t('reports.withdrawal', { count: withdrawal_days })] };
    }
  }
}

export function eventTable(events: TimelineEntry[], names: Names, t: TFunction): Table {
  const { tz } = names.farm;
  const lines = events.map((event) => ({ event, ...particularsOf(event, names, t) }));
  return tableOf(t('reports.events'), lines, [
    { label: t('common.date'), cell: ({ event }) => farmDay(event.at, tz) },
    { label: t('common.time'), csvOnly: true, cell: ({ event }) => farmTime(event.at, tz) },
    { label: t('common.batch'), cell: ({ event }) => event.seen_in_code },
    {
      label: t('reports.column.event'),
      cell: ({ event }) => t(`common.eventType.${event.type === 'health' ? event.payload.kind : event.type}`),
    },
    { label: t('reports.column.fish'), decimals: 0, cell: ({ fish }) => fish },
    { label: t('reports.column.kg'), decimals: 3, cell: ({ kg }) => kg },
    { label: t('reports.column.details'), cell: ({ details }) => details.filter(Boolean).join(' · ') },
    { label: t('reports.column.fishAfter'), decimals: 0, cell: ({ event }) => event.count_after },
    { label: t('reports.column.weightAfter'), decimals: 2, cell: ({ event }) => event.weight_after_g },
    { label: t('common.note'), csvOnly: true, cell: ({ event }) => event.payload.note },
    { label: t('reports.column.enteredBy'), csvOnly: true, cell: ({ event }) => names.people[event.user_id] },
  ]);
}
