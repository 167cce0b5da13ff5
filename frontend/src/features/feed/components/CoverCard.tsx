import type { Cover } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

export function LowStockBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="error" icon="alert-circle" label={t('feed.cover.low')} />;
}

export function CoverCard({ covers }: { covers: Cover[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('feed.cover.title')}>
      {covers.map(({ product, kg_on_hand, daily_kg, cover_days, low }) => (
        <View key={product} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong">{product}</Text>
            <Text variant="small" tone="muted">
              {t(cover_days === null ? 'feed.cover.unused' : 'feed.cover.use', {
                stock: format.kg(kg_on_hand),
                daily: format.kg(daily_kg),
              })}
            </Text>
          </View>
          {cover_days !== null && (
            <View className="items-end">
              <Text variant="heading" tone={low ? 'error' : 'green'}>
                {t('common.days', { count: Math.floor(cover_days) })}
              </Text>
              <View>{low && <LowStockBadge />}</View>
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}
