import { countBalance, type BatchState, type PastBatch } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useEventWords } from '../../hooks/useEventWords';

export function BalanceCard({ state }: { state: BatchState }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sign = (fish: number, row: number): string => (fish < 0 ? '− ' : row > 0 ? '+ ' : '');
  return (
    <Card title={t('batches.balance.title')}>
      {countBalance(state.totals).map(({ term, fish }, row) => (
        <Fact key={term} label={t(`batches.balance.${term}`)} value={sign(fish, row) + format.number(Math.abs(fish))} />
      ))}
      <View className="border-t border-line pt-3">
        <Fact strong label={t('batches.balance.left')} value={format.number(state.count)} />
      </View>
      {state.totals.count_difference !== 0 && (
        <Text variant="small" tone="muted">
          {t('batches.balance.differenceHint')}
        </Text>
      )}
    </Card>
  );
}

export function DeathsCard({ past }: { past: PastBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords();
  const { dead } = past.state.totals;
  return (
    <Card title={t('batches.summary.deaths')}>
      {dead === 0 && (
        <Text variant="small" tone="muted">
          {t('batches.summary.noDeaths')}
        </Text>
      )}
      {past.tallies.deaths.map(({ cause, count }) => {
        const share = (100 * count) / dead;
        return (
          <View key={cause} className="gap-1">
            <Fact label={words.cause(cause)} value={`${format.number(count)} (${format.percent(share, 0)})`} />
            <View className="h-1.5 overflow-hidden rounded-full bg-divider">
              <View className="h-1.5 rounded-full bg-muted" style={{ width: `${share}%` }} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}
