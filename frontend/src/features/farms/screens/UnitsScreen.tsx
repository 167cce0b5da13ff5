import { isStocked, type Batch, type Unit } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, ListCard, ListScreen, Text } from '@/components';
import { UNIT_ICONS } from '@/constants/icons';
import { useBatches, useUnits } from '@/hooks/useFarmLists';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useCan } from '@/store/hooks';

function UnitCard({ unit, batches }: { unit: Unit; batches: Batch[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [canEdit, canStock] = [useCan('administer'), useCan('manage_batches')];
  const { id: unitId, name, type, area_m2, volume_m3 } = unit;
  const facts = [
    t(`common.unitType.${type}`),
    area_m2 && `${format.number(area_m2, 2)} m²`,
    volume_m3 && `${format.number(volume_m3, 2)} m³`,
  ];
  const buttons = batches.map(({ id, code }) => (
    <Button
      key={id}
      kind="plain"
      size="small"
      icon="fish-outline"
      label={t('farms.openBatch', { code })}
      onPress={() => navigation.navigate('BatchDetail', { batchId: id })}
    />
  ));
  if (canStock && !batches.length) {
    buttons.push(
      <Button
        key="stock"
        kind="plain"
        size="small"
        icon="add"
        label={t('farms.stock')}
        spoken={t('farms.stockUnit', { name })}
        onPress={() => navigation.navigate('StockingForm', { unitId })}
      />,
    );
  }
  return (
    <ListCard
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      icon={UNIT_ICONS[type]}
      onPress={canEdit ? () => navigation.navigate('UnitForm', { unitId }) : undefined}
      footer={buttons.length > 0 && buttons}
    >
      {batches.map(({ id, code, state }) => (
        <Text key={id} variant="small">
          {[code, state.species, t('common.fish', { count: state.count })].join(' · ')}
        </Text>
      ))}
      {!batches.length && (
        <Text variant="small" tone="muted">
          {t('farms.noFish')}
        </Text>
      )}
    </ListCard>
  );
}

export function UnitsScreen({ navigation }: ScreenProps<'Units'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const stocked = useBatches().filter(isStocked);
  const add = useCan('administer')
    ? { label: t('farms.addUnit'), onPress: () => navigation.navigate('UnitForm') }
    : undefined;
  return (
    <ListScreen
      data={units}
      keyExtractor={(unit) => unit.id}
      renderItem={({ item }) => (
        <UnitCard unit={item} batches={stocked.filter(({ state }) => state.unit_id === item.id)} />
      )}
      add={units.length ? add : undefined}
      ListEmptyComponent={
        <Empty
          icon="water-outline"
          title={t('farms.noUnits')}
          hint={t(add ? 'farms.noUnitsHint' : 'farms.noUnitsAskAdmin')}
          action={add}
        />
      }
    />
  );
}
