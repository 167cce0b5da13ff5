import type { Entry, EventType } from '@aquafarm/domain';

/** The form in which each type of event is entered and corrected. */
export const FORM_OF_EVENT = {
  stocking: 'StockingForm',
  sampling: 'SamplingForm',
  mortality: 'MortalityForm',
  transfer: 'TransferForm',
  harvest: 'HarvestForm',
  recount: 'RecountForm',
  feeding: 'FeedingForm',
  health: 'HealthForm',
} as const satisfies Record<EventType, string>;

/** The form that mends a queued record, given its `recordId`. A deletion has none. */
export function formOfRecord(
  record: Entry,
): (typeof FORM_OF_EVENT)[EventType] | 'ReadingForm' | 'StockMoveForm' | null {
  if (record.path === '/events') return FORM_OF_EVENT[record.body.type];
  if (record.path === '/readings') return 'ReadingForm';
  return record.path === '/stock-moves' ? 'StockMoveForm' : null;
}
