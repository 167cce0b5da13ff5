import { MAX_UNREAD_COUNT } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderButton, Text } from '@/components';
import { useUnreadQuery } from '../store/notificationApi';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count } = useUnreadQuery(undefined, { selectFromResult: ({ data }) => ({ count: data?.count ?? 0 }) });
  return (
    <HeaderButton
      icon="notifications-outline"
      label={count ? t('notifications.bellUnread', { count }) : t('notifications.bell')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {count > 0 && (
        <View
          aria-hidden
          className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-error px-1"
        >
          <Text variant="tag" tone="white" allowFontScaling={false}>
            {count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`}
          </Text>
        </View>
      )}
    </HeaderButton>
  );
}
