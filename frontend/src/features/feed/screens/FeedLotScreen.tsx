import type { StockMove } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRows, Card, Empty, Heading, ListScreen, QueryView, Text, type Action } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useCan, useFarm } from '@/store/hooks';
import { LotCard } from '../components/LotCard';
import { NoSuchLot } from '../components/NoSuchLot';
import { useToday } from '../hooks/useFeed';
import { useStockMovesInfiniteQuery } from '../store/feedApi';

function MoveRow({ move }: { move: StockMove }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { people } = useFarm();
  const { kind, kg, kg_after, reason, batch_code, fed_at, at, user_id } = move;
  const fedOn = format.dayOf(fed_at ?? at);
  return (
    <View accessible className="flex-row gap-3 border-b border-line pb-3">
      <View className="flex-1">
        <Text variant="strong">
          {t(`feed.move.${kind === 'feeding' && kg > 0 ? 'returned' : kind}`, { code: batch_code })}
        </Text>
        {fedOn !== format.dayOf(at) && <Text variant="small">{t('feed.move.fedOn', { day: fedOn })}</Text>}
        {reason ? <Text variant="small">{reason}</Text> : null}
        <Text variant="caption" tone="muted">
          {[format.moment(at), people[user_id]].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="strong" tone={kg > 0 ? 'green' : 'ink'}>
          {`${kg > 0 ? '+' : '−'}${format.stock(Math.abs(kg))}`}
        </Text>
        <Text variant="caption" tone="muted">
          {t('feed.move.balance', { kg: format.stock(kg_after) })}
        </Text>
      </View>
    </View>
  );
}

export function FeedLotScreen({ route, navigation }: ScreenProps<'FeedLot'>): ReactElement {
  const { t } = useTranslation();
  const feedLotId = route.params?.feedLotId;
  const lot = useFarm().feed_lots[feedLotId];
  const [today, canManage] = [useToday(), useCan('manage_batches')];
  const moves = useStockMovesInfiniteQuery(feedLotId, { skip: !lot });
  if (!lot) return <NoSuchLot />;

  const actions: Action[] = [
    {
      icon: 'git-network-outline',
      label: t('screens.Recall'),
      detail: t('feed.stock.recallHint'),
      onPress: () => navigation.navigate('Recall', { feedLotId }),
    },
    {
      icon: 'create-outline',
      label: t('feed.stock.edit'),
      onPress: () => navigation.navigate('FeedLotForm', { feedLotId }),
    },
  ];
  return (
    <ListScreen
      data={moves.currentData?.pages.flatMap((page) => page.items)}
      keyExtractor={(move) => move.id}
      renderItem={({ item }) => <MoveRow move={item} />}
      onEndReached={() => moves.hasNextPage && moves.fetchNextPage()}
      ListEmptyComponent={
        <QueryView query={moves}>{() => <Empty icon="list-outline" title={t('feed.move.none')} />}</QueryView>
      }
      header={
        <>
          <LotCard lot={lot} today={today} />
          {canManage && (
            <Card flush>
              <ActionRows actions={actions} />
            </Card>
          )}
          <Heading className="mt-2">{t('feed.move.title')}</Heading>
        </>
      }
    />
  );
}
