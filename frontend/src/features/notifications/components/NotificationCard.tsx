import { MINUTE_MS, type FarmNotification } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, IconTile, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useWording } from '../hooks/useWording';

/** A reading that arrived later than this says when it was taken. */
const LATE_MS = 10 * MINUTE_MS;

export function NotificationCard({ item }: { item: FarmNotification }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotification();
  const { title, body, icon, tone } = useWording()(item);
  const isLate = item.kind === 'water' && Date.parse(item.at) - Date.parse(item.facts.at) > LATE_MS;
  const when = isLate ? t('notifications.measured', { when: format.moment(item.facts.at) }) : format.moment(item.at);
  return (
    <Card flush edge={item.read ? undefined : tone}>
      <Pressable role="button" onPress={() => open(item)} className="flex-row gap-3 p-4 active:bg-tint">
        <IconTile round name={icon} tone={item.read ? 'neutral' : tone} />
        <View className="flex-1 gap-1">
          <Text variant={item.read ? 'body' : 'strong'}>{title}</Text>
          <Text variant="small">{body}</Text>
          <Text variant="caption" tone="muted">
            {item.read ? when : `${when} · ${t('notifications.unread')}`}
          </Text>
        </View>
      </Pressable>
    </Card>
  );
}
