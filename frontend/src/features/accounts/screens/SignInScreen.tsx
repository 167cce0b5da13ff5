import { acceptInviteSchema, fields, MIN_PASSWORD, signInSchema, signUpSchema, type Session } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InferType } from 'yup';
import { Button, Pills, Text } from '@/components';
import { EmailField, FormScreen, PasswordField, TextField, useSchemaForm } from '@/components/forms';
import { createSend } from '@/services/http';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LanguagePills } from '../components/LanguagePills';
import { serverAddress } from '../serverAddress';
import { signedIn } from '../store/sessionSlice';

const withServer = { server: fields.text().required(fields.REQUIRED) };
const inviteForm = acceptInviteSchema.shape(withServer);

const WAYS_IN = {
  signIn: { url: '/auth/signin', schema: signInSchema.shape(withServer) },
  signUp: { url: '/auth/signup', schema: signUpSchema.shape(withServer) },
  invite: { url: '/auth/invite/accept', schema: inviteForm },
};
type WayIn = keyof typeof WAYS_IN;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const knownServer = useAppSelector((state) => state.session.server);
  const [way, setWay] = useState<WayIn>('signIn');
  const [isServerShown, setServerShown] = useState(!knownServer);
  const form = useSchemaForm(WAYS_IN[way].schema as typeof inviteForm, {
    email: '',
    password: '',
    code: '',
    server: knownServer,
  });

  const save = async ({ server: typed, ...body }: InferType<typeof inviteForm>): Promise<void> => {
    const server = serverAddress(typed);
    const account = await createSend(server)<Session>({ url: WAYS_IN[way].url, method: 'POST', body });
    dispatch(signedIn({ account, server, farmId: account.joined_farm_id }));
  };

  return (
    <FormScreen
      form={form}
      save={save}
      saveLabel={t(`accounts.submit.${way}`)}
      staysOpen
      wayOut={({ code }) =>
        code === 'unreachable' && !isServerShown
          ? { label: t('accounts.checkServer'), onPress: () => setServerShown(true) }
          : undefined
      }
    >
      <View className="gap-1 py-2">
        <Text variant="title">{t('accounts.welcome')}</Text>
        <Text tone="muted">{t('accounts.tagline')}</Text>
      </View>
      <Pills
        wrap
        label={t('accounts.wayIn')}
        options={(Object.keys(WAYS_IN) as WayIn[]).map((value) => ({ value, label: t(`accounts.way.${value}`) }))}
        value={way}
        onChange={(chosen) => {
          form.clearErrors();
          setWay(chosen);
        }}
      />
      {way === 'invite' && (
        <TextField name="code" label={t('accounts.code')} autoCapitalize="characters" autoCorrect={false} />
      )}
      <EmailField name="email" label={t('accounts.email')} />
      <PasswordField
        name="password"
        label={t('accounts.password')}
        isNew={way !== 'signIn'}
        hint={way === 'signIn' ? undefined : t(`accounts.passwordHint.${way}`, { count: MIN_PASSWORD })}
      />
      {isServerShown ? (
        <TextField
          name="server"
          label={t('accounts.server')}
          hint={t('accounts.serverHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <Button
          kind="plain"
          size="small"
          icon="server-outline"
          label={t('accounts.server')}
          onPress={() => setServerShown(true)}
          className="-ml-3 self-start"
        />
      )}
      <LanguagePills />
    </FormScreen>
  );
}
