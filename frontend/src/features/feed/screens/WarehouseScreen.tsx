import { sameText } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, Pills } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { CoverCard } from '../components/CoverCard';
import { LotCard } from '../components/LotCard';
import { NoLots } from '../components/NoLots';
import { useCover, useLots, useToday } from '../hooks/useFeed';

export function WarehouseScreen({ navigation }: ScreenProps<'Warehouse'>): ReactElement {
  const { t } = useTranslation();
  const [lots, today] = [useLots(), useToday()];
  const eaten = useCover().filter((cover) => cover.cover_days !== null);
  const [filter, setFilter] = useState<'stocked' | 'empty'>('stocked');
  const groups = {
    stocked: lots.filter((lot) => lot.kg_on_hand > 0),
    empty: lots.filter((lot) => lot.kg_on_hand === 0).reverse(),
  };
  const hasBoth = groups.stocked.length > 0 && groups.empty.length > 0;
  const add = { label: t('feed.stock.addLot'), onPress: () => navigation.navigate('FeedLotForm') };
  return (
    <ListScreen
      data={hasBoth ? groups[filter] : lots}
      keyExtractor={(lot) => lot.id}
      renderItem={({ item }) => (
        <LotCard
          lot={item}
          today={today}
          isLow={eaten.some(({ low, product }) => low && sameText(product, item.product))}
          onPress={() => navigation.navigate('FeedLot', { feedLotId: item.id })}
        />
      )}
      add={lots.length ? add : undefined}
      ListEmptyComponent={<NoLots />}
      header={
        (eaten.length > 0 || hasBoth) && (
          <>
            {eaten.length > 0 && <CoverCard covers={eaten} />}
            {hasBoth && (
              <Pills<typeof filter>
                label={t('feed.show')}
                value={filter}
                onChange={setFilter}
                options={[
                  { value: 'stocked', label: t('feed.stock.inStock') },
                  { value: 'empty', label: t('feed.stock.usedUp') },
                ]}
              />
            )}
          </>
        )
      }
    />
  );
}
