import type { HarvestView } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListCard } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { useFormat } from '@/hooks/useFormat';
import { ABILITY_FOR } from '@/navigation/routes';
import { useCan } from '@/store/hooks';

export function HarvestCard({ harvest }: { harvest: HarvestView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const canRecall = useCan(ABILITY_FOR.Recall);
  const { id: harvestId, batch_code: code, species, count, total_kg, hold_breach, result } = harvest;
  const day = format.dayOf(harvest.at);
  const openResult = (): void => navigation.navigate('PlantResultForm', { harvestId });
  const resultLabel = t(result ? 'plant.correct' : 'plant.add');
  const spoken = (action: string): string => `${action}, ${code}, ${day}`;
  return (
    <ListCard
      title={code}
      subtitle={`${species} · ${day}`}
      icon={EVENT_ICONS.harvest}
      edge={hold_breach ? 'error' : undefined}
      badges={hold_breach && <Badge tone="error" icon="warning" label={t('plant.breach')} />}
      columns={[
        { value: format.kg(total_kg), label: t('plant.harvested') },
        { value: format.number(count), label: t('plant.fish') },
        { value: result?.grade ?? format.number(null), label: t('plant.grade') },
        { value: format.percent(result?.yield_pct), label: t('plant.yield') },
      ]}
      onPress={openResult}
      footer={
        <>
          <Button
            kind="plain"
            size="small"
            icon={result ? 'create-outline' : 'add'}
            label={resultLabel}
            spoken={spoken(resultLabel)}
            onPress={openResult}
          />
          {canRecall && (
            <Button
              kind="plain"
              size="small"
              icon="git-network-outline"
              label={t('plant.origin')}
              spoken={spoken(t('plant.origin'))}
              onPress={() => navigation.navigate('Recall', { harvestId })}
            />
          )}
        </>
      }
    />
  );
}
