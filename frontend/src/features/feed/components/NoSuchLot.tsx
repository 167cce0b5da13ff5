import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components';

export function NoSuchLot(): ReactElement {
  const { t } = useTranslation();
  return <Empty icon="cube-outline" title={t('feed.stock.unknown')} hint={t('feed.stock.unknownHint')} />;
}
