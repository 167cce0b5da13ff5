import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Button, Card, type Action, type Tone } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useWording } from '../hooks/useWording';
import { useUnreadQuery } from '../store/notificationApi';

const MOST_SHOWN = 2;
const GRAVEST_FIRST: Tone[] = ['error', 'warning', 'info'];

/** The unread alerts, the gravest first. Only a few, so that the day's feedings stay in view. */
export function OpenAlerts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const word = useWording();
  const open = useOpenNotification();
  const { unread } = useUnreadQuery(undefined, { selectFromResult: ({ data }) => ({ unread: data }) });
  if (!unread?.count) return null;

  const rows = unread.items
    .map((item): Action & { tone: Tone } => {
      const { title, icon, tone } = word(item);
      // Without its time, last week's low oxygen would read as this minute's.
      const detail = format.moment(item.kind === 'water' ? item.facts.at : item.at);
      return { label: title, detail, icon, tone, onPress: () => open(item) };
    })
    .sort((a, b) => GRAVEST_FIRST.indexOf(a.tone) - GRAVEST_FIRST.indexOf(b.tone));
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
