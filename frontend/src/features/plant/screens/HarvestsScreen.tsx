import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, ListScreen, LoadError, Loading, QueryView } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { useFarm } from '@/store/hooks';
import { HarvestCard } from '../components/HarvestCard';
import { useHarvestPagesInfiniteQuery } from '../store/plantApi';

export function HarvestsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHarvestPagesInfiniteQuery(useFarm().farm.id);
  const { hasNextPage, fetchNextPage, isFetchingNextPage, isFetchNextPageError, error } = query;
  return (
    <QueryView query={query}>
      {({ pages }) => (
        <ListScreen
          data={pages.flatMap(({ items }) => items)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HarvestCard harvest={item} />}
          onEndReached={() => hasNextPage && fetchNextPage()}
          ListEmptyComponent={<Empty icon={EVENT_ICONS.harvest} title={t('plant.none')} hint={t('plant.noneHint')} />}
          ListFooterComponent={
            isFetchingNextPage ? (
              <Loading />
            ) : isFetchNextPageError ? (
              <LoadError error={error} onRetry={fetchNextPage} />
            ) : null
          }
        />
      )}
    </QueryView>
  );
}
