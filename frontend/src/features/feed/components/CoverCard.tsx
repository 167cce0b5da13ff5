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
        <View key={product} accessible>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {product}
            </Text>
            {cover_days !== null && (
              <Text variant="heading" tone={low ? 'error' : 'green'}>
                {t('common.days', { count: Math.floor(cover_days) })}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text variant="small" tone="muted" className="shrink">
              {t(cover_days === null ? 'feed.cover.unused' : 'feed.cover.use', {
                stock: format.kg(kg_on_hand),
                daily: format.kg(daily_kg),
              })}
            </Text>
            {low && <LowStockBadge />}
          </View>
        </View>
      ))}
    </Card>
  );
}
