import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components';

export function NoLots(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Empty
      icon="cube-outline"
      title={t('feed.stock.none')}
      hint={t('feed.stock.noneHint')}
      action={{ label: t('feed.stock.addLot'), onPress: () => navigation.navigate('FeedLotForm') }}
    />
  );
}
