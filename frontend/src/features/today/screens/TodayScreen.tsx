import { farmDay, foldText } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, ListScreen, Notice, Pills } from '@/components';
import { Input } from '@/components/forms';
import { NothingStocked } from '@/features/feed/components/NothingStocked';
import { useFeedTables } from '@/features/feed/hooks/useFeed';
import { OpenAlerts } from '@/features/notifications/components/OpenAlerts';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useZone } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { useCan } from '@/store/hooks';
import { DaySummary } from '../components/DaySummary';
import { StopCard } from '../components/StopCard';
import { useFeedRound } from '../useFeedRound';

/** A longer round gets a search box and a filter. */
const SHORT_ROUND = 10;

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const day = farmDay(now, useZone());
  const stops = useFeedRound(day);
  const [hasTables, canAddTable] = [useFeedTables().length > 0, useCan('administer')];
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<'all' | 'due'>('all');

  const isLong = stops.length > SHORT_ROUND;
  const matching = stops.filter(
    ({ unit, batch, isFed }) =>
      (filter === 'all' || !isFed) && (!search || foldText(`${unit?.name} ${batch.code}`).includes(foldText(search))),
  );
  const noneShown = search ? (
    <Empty icon="search-outline" title={t('feed.today.noMatch')} hint={t('feed.today.noMatchHint')} />
  ) : (
    <Empty icon="checkmark-circle-outline" title={t('feed.today.allFed')} />
  );

  return (
    <ListScreen
      data={isLong ? matching : stops}
      keyExtractor={({ batch }) => batch.id}
      renderItem={({ item }) => <StopCard stop={item} now={now} />}
      ListEmptyComponent={stops.length ? noneShown : <NothingStocked />}
      header={
        <>
          <SyncStatus />
          <OpenAlerts />
          {stops.length > 0 && <DaySummary day={day} stops={stops} />}
          {stops.length > 0 && !hasTables && canAddTable && (
            <Notice
              text={t('feed.tables.noneHint')}
              action={{ label: t('feed.tables.add'), onPress: () => navigation.navigate('FeedTableForm') }}
            />
          )}
          {isLong && (
            <>
              <Input
                icon="search-outline"
                label={t('feed.today.search')}
                placeholder={t('feed.today.search')}
                autoCorrect={false}
                value={search}
                onChangeText={setSearch}
              />
              <Pills<typeof filter>
                label={t('feed.show')}
                value={filter}
                onChange={setFilter}
                options={[
                  { value: 'all', label: t('common.all') },
                  { value: 'due', label: t('feed.today.due') },
                ]}
              />
            </>
          )}
        </>
      }
    />
  );
}
