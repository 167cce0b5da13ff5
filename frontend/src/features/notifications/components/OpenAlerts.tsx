import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Button, Card, type Action } from '@/components';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useWording } from '../hooks/useWording';
import { useUnreadQuery } from '../store/notificationApi';

const MOST_SHOWN = 2;

/** The unread alerts, the gravest first. Only a few, so that the day's feedings stay in view. */
export function OpenAlerts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const word = useWording();
  const open = useOpenNotification();
  const { unread } = useUnreadQuery(undefined, { selectFromResult: ({ data }) => ({ unread: data }) });
  if (!unread?.count) return null;

  const rows = unread.items
    .map((item): Action => {
      const { title, body, icon, tone } = word(item);
      return { label: title, detail: body, icon, tone, onPress: () => open(item) };
    })
    .sort((a, b) => Number(b.tone === 'error') - Number(a.tone === 'error'));
  const seeAll = { label: t('notifications.seeAll'), spoken: t('notifications.seeAllAlerts') };
  return (
    <Card
      flush
      title={t('notifications.openAlerts')}
      action={
        <Button
          {...seeAll}
          kind="plain"
          size="small"
          className="-my-2 -mr-3"
          onPress={() => navigation.navigate('Notifications')}
        />
      }
    >
      <ActionRows actions={rows.slice(0, MOST_SHOWN)} />
    </Card>
  );
}
