import { isOverfed, kgLeft, viewBatch, type Instant } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Card, Icon, Text } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { HoldBadge } from '@/features/batches/components/holds';
import { Progress } from '@/features/feed/components/Progress';
import { useFormat, useZone } from '@/hooks/useFormat';
import type { Stop } from '../useFeedRound';

function FeedSoFar({ stop: { ration, fed_g, isFed } }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fed = format.kg(fed_g / 1000);
  if (!ration) {
    return (
      <View>
        <Text variant="strong">{fed_g ? t('feed.today.logged', { fed }) : t('feed.today.notFed')}</Text>
        <Text variant="small" tone="muted">
          {t('feed.today.noRation')}
        </Text>
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="strong" tone={isFed ? 'green' : 'ink'}>
          {isFed ? t('feed.today.fed') : t('feed.today.left', { kg: format.kg(kgLeft(ration, fed_g)) })}
        </Text>
        <Text variant="small" tone="muted" className="shrink">
          {ration.product}
        </Text>
      </View>
      <Progress share={fed_g / 1000 / ration.kg} isOver={isOverfed(ration, fed_g)} />
      <Text variant="small" tone="muted">
        {t('feed.today.loggedOf', { fed, projected: format.kg(ration.kg) })}
      </Text>
    </View>
  );
}

export function StopCard({ stop, now }: { stop: Stop; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { batch, unit, isFed, isPending } = stop;
  const { hold, species, avg_weight_g } = viewBatch(batch, now, useZone());
  return (
    <Card flush edge={isPending ? 'warning' : undefined}>
      <View className="flex-row">
        {/* A screen reader reads all of its text as its label. */}
        <Pressable
          role="button"
          onPress={() => navigation.navigate('FeedingForm', { batchId: batch.id })}
          className="flex-1 gap-2 p-4 active:bg-tint"
        >
          <View>
            <View className="flex-row items-start gap-2">
              <Text variant="section" className="flex-1">
                {unit?.name}
              </Text>
              <Icon name={isFed ? 'checkmark-circle' : 'add-circle-outline'} size={26} />
            </View>
            <Text variant="small" tone="muted">
              {[batch.code, species, format.grams(avg_weight_g)].join(' · ')}
            </Text>
          </View>
          {(hold || isPending) && (
            <View className="flex-row flex-wrap gap-2">
              {isPending && <Badge tone="warning" icon="time-outline" label={t('common.pending')} />}
              {hold && <HoldBadge hold={hold} />}
            </View>
          )}
          <FeedSoFar stop={stop} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('feed.today.deathsIn', { unit: unit?.name, code: batch.code })}
          onPress={() => navigation.navigate('MortalityForm', { batchId: batch.id })}
          className="min-w-[72px] items-center justify-center gap-1 border-l border-divider px-2 active:bg-tint"
        >
          <Icon name={EVENT_ICONS.mortality} size={24} color="muted" />
          <Text variant="tag" tone="muted">
            {t('feed.today.deaths')}
          </Text>
        </Pressable>
      </View>
    </Card>
  );
}
