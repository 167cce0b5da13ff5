import { UNIT_TYPES, sameText, unitSchema, type UnitInput } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Heading, useConfirm } from '@/components';
import { FormScreen, NumberField, Pair, SelectField, TextField, useSchemaForm } from '@/components/forms';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import { useUnits } from '@/hooks/useFarmLists';
import { useTitle } from '@/hooks/useTitle';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import { useFarm } from '@/store/hooks';
import { useDeleteUnitMutation, useSaveUnitMutation } from '../store/farmApi';

export function UnitFormScreen({ route, navigation }: ScreenProps<'UnitForm'>): ReactElement {
  const { t } = useTranslation();
  const { farm, units } = useFarm();
  const unit = units[route.params?.unitId ?? ''];
  const others = useUnits().filter((other) => other.id !== unit?.id);
  const device = useDevice();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [saveUnit] = useSaveUnitMutation();
  const [deleteUnit] = useDeleteUnitMutation();
  const form = useSchemaForm(
    unitSchema,
    unit ?? { name: '', type: 'pond', area_m2: null, volume_m3: null, lat: null, lon: null, usgs_site: '' },
  );
  useTitle(unit?.name);

  const save = async (values: UnitInput): Promise<boolean> => {
    const isNamesake = values.name !== unit?.name && others.some(({ name }) => sameText(name, values.name));
    const question = {
      title: t('common.areYouSure'),
      body: t('farms.namesake', { name: values.name }),
      yes: t('common.saveAnyway'),
    };
    if (isNamesake && !(await confirm(question))) return false;
    await saveUnit({ ...values, id: unit?.id, farm_id: farm.id }).unwrap();
    await device.sync();
    showToast(t('common.saved'));
    return true;
  };

  const remove = async (id: string, name: string): Promise<void> => {
    const question = {
      title: t('farms.deleteTitle', { name }),
      body: t('farms.deleteBody'),
      yes: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question)) || !(await attempt(() => deleteUnit(id).unwrap()))) return;
    form.reset();
    await device.sync();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} save={save}>
      <TextField name="name" label={t('farms.unitName')} autoCapitalize="words" />
      <SelectField
        name="type"
        label={t('farms.type')}
        options={UNIT_TYPES.map((value) => ({ value, label: t(`common.unitType.${value}`) }))}
      />
      <Heading>{t('farms.size')}</Heading>
      <Pair>
        <NumberField name="area_m2" label={t('farms.area')} unit="m²" meaning="measure" optional />
        <NumberField name="volume_m3" label={t('farms.volume')} unit="m³" meaning="measure" optional />
      </Pair>
      <Heading>{t('farms.place')}</Heading>
      <Pair>
        <NumberField name="lat" label={t('farms.lat')} meaning="measure" signed optional />
        <NumberField name="lon" label={t('farms.lon')} meaning="measure" signed optional />
      </Pair>
      <TextField name="usgs_site" label={t('farms.usgsSite')} optional />
      {unit && (
        <Button
          kind="dangerOutline"
          icon="trash-outline"
          label={t('farms.deleteUnit')}
          onPress={() => remove(unit.id, unit.name)}
        />
      )}
    </FormScreen>
  );
}
