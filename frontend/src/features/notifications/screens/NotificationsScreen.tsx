import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, ListScreen, LoadError, Loading, QueryView } from '@/components';
import { useAttempt } from '@/hooks/useAttempt';
import { NotificationCard } from '../components/NotificationCard';
import { PermissionNotice } from '../components/PermissionNotice';
import { useMarkAllReadMutation, useNotificationsInfiniteQuery, useUnreadQuery } from '../store/notificationApi';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const query = useNotificationsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const { data: unread } = useUnreadQuery();
  const [markAllRead, { isLoading: isMarking }] = useMarkAllReadMutation();
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const [newest] = items;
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
    <QueryView query={query}>
      {() => (
        <ListScreen
          header={header}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <NotificationCard item={item} />}
          onEndReached={loadMore}
          ListFooterComponent={query.hasNextPage ? more : null}
          ListEmptyComponent={
            <Empty icon="notifications-outline" title={t('notifications.none')} hint={t('notifications.noneHint')} />
          }
        />
      )}
    </QueryView>
  );
}
