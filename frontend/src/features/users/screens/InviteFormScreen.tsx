import { inviteSchema } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardField, EmailField, FormScreen, useSchemaForm } from '@/components/forms';
import { useFarm } from '@/store/hooks';
import { InviteCode } from '../components/InviteCode';
import { useProfileOptions } from '../components/profiles';
import { useInviteMutation } from '../store/userApi';

export function InviteFormScreen(): ReactElement {
  const { t } = useTranslation();
  const options = useProfileOptions();
  const [invite, { data: made }] = useInviteMutation();
  const form = useSchemaForm(inviteSchema, { farm_id: useFarm().farm.id, email: '', profile: 'feeder' });
  if (made) return <InviteCode invite={made} />;
  return (
    <FormScreen form={form} save={(values) => invite(values).unwrap()} saveLabel={t('users.makeCode')} staysOpen>
      <EmailField name="email" label={t('accounts.email')} hint={t('users.emailHint')} />
      <CardField name="profile" label={t('users.profile')} options={options} />
    </FormScreen>
  );
}
