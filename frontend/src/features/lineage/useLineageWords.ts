import type { BatchView, HealthRecord, Stocking } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useFarm } from '@/store/hooks';

interface LineageWords {
  fish(count: number): string;
  unit(id: string | null | undefined): string;
  record(record: HealthRecord): string;
  /** Empty for a record that holds the fish for no day. */
  release(record: HealthRecord): string;
  stocking(stocking: Stocking, code?: string): string;
  whereabouts(batch: Pick<BatchView, 'count_current' | 'unit_id' | 'status'>): string;
}

/** The phrases that the picture, the growth list and the recall share. */
export function useLineageWords(): LineageWords {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useFarm();
  const fish: LineageWords['fish'] = (count) => t('common.fish', { count });
  // The number of "Pond 12" is kept on its line.
  const unit: LineageWords['unit'] = (id) =>
    units[id ?? '']?.name.replace(/ (?=\S{1,3}$)/, '\u00a0') ?? t('common.unit');
  return {
    fish,
    unit,
    record: ({ kind, product }) => [t(`common.eventType.${kind}`), product].filter(Boolean).join(' · '),
    release: ({ start, release }) => {
      if (release === start) return '';
      return release ? t('lineage.heldUntil', { day: format.day(release) }) : t('lineage.heldOpen');
    },
    stocking: ({ at, seed_lot }, code) =>
      [t('lineage.stockedAs', { code, day: format.dayOf(at) }), seed_lot && t('lineage.seedLot', { lot: seed_lot })]
        .filter(Boolean)
        .join(' · '),
    whereabouts: ({ count_current, unit_id, status }) => {
      if (count_current === 0) return t('lineage.noFishLeft');
      const place = { fish: fish(count_current), unit: unit(unit_id) };
      return t(status === 'closed' ? 'lineage.closedWith' : 'lineage.fishIn', place);
    },
  };
}
