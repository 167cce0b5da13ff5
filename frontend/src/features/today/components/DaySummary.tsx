import type { Day } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Text } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { Progress } from '@/features/feed/components/Progress';
import { useFormat } from '@/hooks/useFormat';
import type { Stop } from '../useFeedRound';

export function DaySummary({ day, stops }: { day: Day; stops: Stop[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const sum = (kgOf: (stop: Stop) => number): number => stops.reduce((kg, stop) => kg + kgOf(stop), 0);
  const projected = sum(({ ration }) => ration?.kg ?? 0);
  // Too much feed in one pond does not make up for too little in another.
  const met = sum(({ ration, fed_g }) => Math.min(ration?.kg ?? 0, fed_g / 1000));
  const done = stops.filter((stop) => stop.isFed).length;
  return (
    <Card flush>
      <View className="gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tone="muted">
            {format.day(day, 'EEEE d MMMM').replace(/^./, (first) => first.toUpperCase())}
          </Text>
          <Badge
            tone={done === stops.length ? 'green' : 'neutral'}
            label={t('feed.today.batchesFed', { done, count: stops.length })}
          />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display" tone="green">
            {format.kg(sum(({ fed_g }) => fed_g) / 1000)}
          </Text>
          <Text tone="muted">
            {projected ? t('feed.today.ofProjected', { kg: format.kg(projected) }) : t('feed.today.ofFeed')}
          </Text>
        </View>
        {projected > 0 && <Progress share={met / projected} />}
      </View>
      <View className="border-t border-divider">
        <Button
          kind="plain"
          size="small"
          icon={EVENT_ICONS.mortality}
          label={t('screens.MortalityRound')}
          onPress={() => navigation.navigate('MortalityRound')}
        />
      </View>
    </Card>
  );
}
