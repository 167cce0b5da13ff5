import type { ListedBatch } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, type IconName } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useFarm } from '@/store/hooks';
import type { Unsent } from '../../hooks/useUnsent';
import { HoldBadge } from '../holds';
import { BreachBadge, PendingBadge, statusShown } from '../marks';

const ICONS: Record<ReturnType<typeof statusShown>, IconName> = {
  active: 'fish-outline',
  empty: 'fish-outline',
  harvested: 'basket-outline',
  closed: 'lock-closed-outline',
};

export function BatchCard({ batch, unsent }: { batch: ListedBatch; unsent: Unsent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { units } = useFarm();
  const { totals, hold, count_current } = batch;
  const status = statusShown(batch);

  const badges = [
    batch.hold_breach && <BreachBadge key="breach" />,
    hold && count_current > 0 && <HoldBadge key="hold" hold={hold} />,
    status !== 'active' && <Badge key="status" tone="neutral" label={t(`batches.status.${status}`)} />,
    unsent.red > 0 && <Badge key="red" tone="error" icon="close" label={t('batches.refused', { count: unsent.red })} />,
    unsent.pending > 0 && <PendingBadge key="pending" label={t('batches.pending', { count: unsent.pending })} />,
  ].filter(Boolean);
  const figures =
    count_current === 0 && totals.harvested > 0
      ? [
          { label: t('batches.list.fishHarvested'), value: format.number(totals.harvested) },
          { label: t('batches.list.harvest'), value: format.kg(totals.harvested_kg) },
        ]
      : [
          { label: t('batches.list.fish'), value: format.number(count_current) },
          { label: t('batches.figure.biomass'), value: format.kg(batch.biomass_kg) },
          { label: t('batches.list.weight'), value: format.grams(batch.avg_weight_g) },
        ];

  return (
    <ListCard
      title={batch.code}
      subtitle={[batch.species, units[batch.unit_id]?.name].filter(Boolean).join(' · ')}
      icon={ICONS[status]}
      tone={status === 'active' ? 'green' : 'neutral'}
      edge={batch.hold_breach || unsent.red ? 'error' : unsent.pending ? 'info' : undefined}
      badges={badges.length > 0 && badges}
      columns={[...figures, { label: t('batches.list.days'), value: format.number(batch.days_in_culture) }]}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}
