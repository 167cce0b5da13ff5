import { farmSchema, type FarmInput } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryView } from '@/components';
import { FormScreen, useSchemaForm } from '@/components/forms';
import { FarmFields } from '@/features/farms/components/FarmFields';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { showToast } from '@/services/toast';
import { useFarm } from '@/store/hooks';
import { useChangeFarmMutation, useFarmSettingsQuery } from '../store/userApi';

function SettingsForm({ isZoneLocked }: { isZoneLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [changeFarm] = useChangeFarmMutation();
  const { id, name, country, region, tz } = useFarm().farm;
  const form = useSchemaForm(farmSchema, { name, country, region: region ?? '', tz });
  const save = async (values: FarmInput): Promise<void> => {
    // The first event may have come in while another zone was chosen here, and the field is gone by then.
    await changeFarm({ ...values, id, ...(isZoneLocked && { tz }) }).unwrap();
    await device.sync();
    showToast(t('common.saved'));
  };
  return (
    <FormScreen form={form} save={save}>
      <FarmFields isZoneLocked={isZoneLocked} />
      {isZoneLocked && <Notice text={t('users.zoneLocked')} />}
      <Notice icon="qr-code-outline" text={t('users.placeIsPublic')} />
    </FormScreen>
  );
}

export function FarmSettingsScreen(): ReactElement {
  const query = useFarmSettingsQuery(useFarm().farm.id);
  return <QueryView query={query}>{({ zone_locked }) => <SettingsForm isZoneLocked={zone_locked} />}</QueryView>;
}
