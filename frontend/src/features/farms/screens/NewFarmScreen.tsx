import { farmSchema, type FarmInput } from '@aquafarm/domain';
import { getCalendars } from 'expo-localization';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { FormScreen, useSchemaForm } from '@/components/forms';
import { farmCreated } from '@/features/accounts/store/sessionSlice';
import { useSessionRefresh } from '@/features/accounts/useSessionRefresh';
import { useSignOut } from '@/features/sync/hooks/useSignOut';
import { useAppDispatch } from '@/store/hooks';
import { FarmFields } from '../components/FarmFields';
import { useCreateFarmMutation } from '../store/farmApi';

function FarmForm({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createFarm] = useCreateFarmMutation();
  const form = useSchemaForm(farmSchema, {
    name: '',
    country: '',
    region: '',
    tz: getCalendars()[0]?.timeZone ?? 'UTC',
  });
  const save = async (values: FarmInput): Promise<void> =>
    void dispatch(farmCreated(await createFarm(values).unwrap()));
  return (
    <FormScreen form={form} save={save} saveLabel={t('farms.create')} staysOpen>
      <FarmFields />
      {children}
    </FormScreen>
  );
}

export function NewFarmScreen(): ReactElement {
  return <FarmForm />;
}

/** For a user who belongs to no farm. */
export function FirstFarmScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  useSessionRefresh();
  return (
    <FarmForm>
      <Notice text={t('farms.invitedInstead')} action={{ label: t('accounts.signOut'), onPress: signOut }} />
    </FarmForm>
  );
}
