import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, ListScreen, LoadError, Loading, QueryView } from '@/components';
import { useAttempt } from '@/hooks/useAttempt';
import { useCan } from '@/store/hooks';
import { NotificationCard } from '../components/NotificationCard';
import { PermissionNotice } from '../components/PermissionNotice';
import { useMarkAllReadMutation, useNotificationsInfiniteQuery, useUnreadQuery } from '../store/notificationApi';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const getsAlerts = useCan('see_records');
  const query = useNotificationsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const { data: unread } = useUnreadQuery();
  const [markAllRead, { isLoading: isMarking }] = useMarkAllReadMutation();
  // With no signal, the unread ones that the bell knows of can still be read.
  const known = query.isError && unread?.count ? unread.items : undefined;
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? known;
  const newest = items?.[0];
  const loadMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage());
  const more = query.isError ? <LoadError error={query.error} onRetry={loadMore} /> : <Loading />;

  const header = (
    <>
      <PermissionNotice />
      {newest && Boolean(unread?.count) && (
        <Button
          kind="outline"
          size="small"
          icon="checkmark-done-outline"
          label={t('notifications.markAllRead')}
          busy={isMarking}
          onPress={() => attempt(() => markAllRead(newest.at).unwrap())}
          className="self-end"
        />
      )}
    </>
  );
  return (
    <QueryView query={{ ...query, currentData: items }}>
      {() => (
        <ListScreen
          header={header}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <NotificationCard item={item} />}
          onEndReached={loadMore}
          ListFooterComponent={query.hasNextPage ? more : null}
          ListEmptyComponent={
            <Empty
              icon="notifications-outline"
              title={t('notifications.none')}
              hint={getsAlerts ? t('notifications.noneHint') : undefined}
            />
          }
        />
      )}
    </QueryView>
  );
}
