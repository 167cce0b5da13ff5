import { MIN_PASSWORD, passwordChangeSchema, type PasswordChange } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { FormScreen, PasswordField, useSchemaForm } from '@/components/forms';
import { showToast } from '@/services/toast';
import { useChangePasswordMutation } from '../store/userApi';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, { current_password: '', new_password: '' });
  const save = async (values: PasswordChange): Promise<void> => {
    await changePassword(values).unwrap();
    showToast(t('users.passwordChanged'));
  };
  return (
    <FormScreen form={form} save={save}>
      <PasswordField name="current_password" label={t('users.currentPassword')} hint={t('users.forgotten')} />
      <PasswordField
        isNew
        name="new_password"
        label={t('users.newPassword')}
        hint={t('accounts.passwordHint.signUp', { count: MIN_PASSWORD })}
      />
      <Notice text={t('users.signsOutOthers')} />
    </FormScreen>
  );
}
