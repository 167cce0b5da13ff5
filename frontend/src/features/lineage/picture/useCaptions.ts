import type { Family, Relative } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useHoldLabel } from '@/features/batches/components/holds';
import { useFormat } from '@/hooks/useFormat';
import { useLineageWords } from '../useLineageWords';
import { batchesIn, type Moment } from './moments';
import { shortCode } from './shortCodes';

export interface Caption {
  /** The batch, after the one that its fish came from. */
  codes: string[];
  text: string;
  /** A hold, or a harvest inside one. */
  warning?: { text: string; tone: 'warning' | 'error' };
}

/** The words beside each row of the picture. */
export function useCaptions(family: Family): (moment: Moment) => Caption {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useLineageWords();
  const holdLabel = useHoldLabel();
  const batches = new Map(family.batches.map((batch) => [batch.id, batch]));
  const allCodes = family.batches.map((batch) => batch.code);
  const batchOf = (id: string): Relative => batches.get(id) as Relative;

  const textOf = (moment: Moment, batch: Relative): string => {
    switch (moment.kind) {
      case 'stocking': {
        const { count, hatchery, unit_id } = moment.stocking;
        return t('lineage.moment.stocking', { fish: words.fish(count), hatchery, unit: words.unit(unit_id) });
      }
      case 'split':
        return t('lineage.moment.split', {
          fish: words.fish(moment.link.count),
          unit: words.unit(batch.stays[0]?.unit_id),
        });
      case 'merge':
        return t('lineage.moment.merge', { fish: words.fish(moment.link.count) });
      case 'move':
        return t('lineage.moment.move', { unit: words.unit(moment.unit_id) });
      case 'health':
        return [words.record(moment.record), words.release(moment.record)].filter(Boolean).join(' · ');
      case 'harvest': {
        const { total_kg, buyer } = moment.harvest;
        return [t('lineage.moment.harvest', { kg: format.kg(total_kg) }), buyer].filter(Boolean).join(' · ');
      }
      case 'emptied':
        return t('lineage.noFishLeft');
      case 'today':
        return words.whereabouts(batch);
    }
  };

  const warningOf = (moment: Moment, { hold }: Relative): Caption['warning'] => {
    if (moment.kind === 'harvest' && moment.harvest.hold_breach)
      return { text: t('batches.breach.title'), tone: 'error' };
    return moment.kind === 'today' && hold ? { text: holdLabel(hold), tone: 'warning' } : undefined;
  };

  return (moment) => {
    const batch = batchOf(moment.batch_id);
    const whole = batchesIn(moment).map((id) => batchOf(id).code);
    const codes = moment.kind === 'stocking' ? whole : whole.map((code) => shortCode(code, allCodes));
    return { codes, text: textOf(moment, batch), warning: warningOf(moment, batch) };
  };
}
