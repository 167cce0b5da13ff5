import { STOCK_MOVE_KINDS, isExpired, type Day, type FeedLot, type OutboxRecord } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListCard } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/store/hooks';
import { LowStockBadge } from './CoverCard';

const MOVE_ICONS = { receipt: 'download-outline', adjust: 'options-outline' } as const;

function isPendingOn(lotId: string, record: OutboxRecord): boolean {
  if (record.refusal || record.stored_rev) return false;
  if (record.path === '/stock-moves') return record.body.feed_lot_id === lotId;
  return record.path === '/events' && record.body.type === 'feeding' && record.body.payload.feed_lot_id === lotId;
}

interface Props {
  lot: FeedLot;
  today: Day;
  isLow?: boolean;
  onPress?(): void;
}

export function LotCard({ lot, today, isLow, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isPending = useAppSelector(({ device }) => device.records.some((record) => isPendingOn(lot.id, record)));
  const hasExpired = isExpired(lot, today);
  return (
    <ListCard
      title={lot.product}
      subtitle={t('feed.stock.pellets', { mm: format.number(lot.pellet_mm, 2) })}
      icon="cube-outline"
      tone={hasExpired ? 'neutral' : 'green'}
      edge={isPending ? 'warning' : undefined}
      onPress={onPress}
      badges={
        (isPending || hasExpired || isLow) && (
          <>
            {isPending && <Badge tone="warning" icon="time-outline" label={t('common.pending')} />}
            {hasExpired && <Badge tone="error" icon="close-circle" label={t('feed.stock.expired')} />}
            {isLow && !hasExpired && <LowStockBadge />}
          </>
        )
      }
      columns={[
        { value: format.stock(lot.kg_on_hand), label: t('feed.stock.onHand') },
        {
          value: format.fixed(lot.cost_per_kg, Number.isInteger(lot.cost_per_kg) ? 0 : 2),
          label: t('feed.stock.price'),
        },
        { value: format.day(lot.expiry), label: t('feed.stock.expiry') },
      ]}
      footer={STOCK_MOVE_KINDS.map((kind) => (
        <Button
          key={kind}
          kind="plain"
          size="small"
          icon={MOVE_ICONS[kind]}
          label={t(`feed.stock.${kind}`)}
          spoken={`${t(`feed.stock.${kind}`)}, ${lot.product}`}
          onPress={() => navigation.navigate('StockMoveForm', { feedLotId: lot.id, kind })}
        />
      ))}
    />
  );
}
