import type { BreachedHarvest } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

/** The one solid red block in the app. Each of `harvests` leads to its entry. */
export function BreachNotice({ harvests = [] }: { harvests?: BreachedHarvest[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <View role="alert" className="gap-2 rounded-2xl bg-error p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" size={28} color="white" />
        <Text variant="section" tone="white" className="flex-1">
          {t('batches.breach.title')}
        </Text>
      </View>
      <Text variant="label" tone="white">
        {t('batches.breach.text')}
      </Text>
      {harvests.map(({ id, batch_id, at, count, total_kg }) => {
        const label = t('batches.breach.harvest', { day: format.dayOf(at), count, kg: format.kg(total_kg) });
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={() => navigation.navigate('EventDetail', { batchId: batch_id, eventId: id })}
            className="min-h-12 flex-row items-center gap-2 rounded-lg bg-white px-3 py-2 active:opacity-80"
          >
            <Text variant="label" tone="error" className="flex-1">
              {label}
            </Text>
            <Icon name="chevron-forward" color="error" />
          </Pressable>
        );
      })}
    </View>
  );
}
