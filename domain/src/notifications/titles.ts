import type { Subject } from './kinds';

/** A notification in one English line. */
export function titleOf({ kind, facts }: Subject): string {
  switch (kind) {
    case 'water':
      return `${facts.unit_name}: ${facts.param} is ${facts.value}, ${facts.side === 'low' ? 'below' : 'above'} ${facts.limit}`;
    case 'low_stock':
      return `${facts.product}: stock for ${Math.floor(facts.cover_days)} more day(s)`;
    case 'missed_feeding':
      return `Batch ${facts.batch_code} was not fed by 18:00 on ${facts.day}`;
    case 'treatment_end':
      return `The treatment of batch ${facts.batch_code} ends on ${facts.end}`;
    case 'harvest_refused':
      return `A harvest of batch ${facts.batch_code} on ${facts.day} was refused: the fish are on hold`;
    case 'hold_breach':
      return `The harvest of batch ${facts.batch_code} on ${facts.day} broke a hold`;
  }
}
