import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Fact, Notice, Screen, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useHandOver } from '@/hooks/useHandOver';
import { useShareText } from '@/services/share/useShareText';
import { useAppSelector, useFarm } from '@/store/hooks';
import type { NewInvite } from '../store/userApi';

/** A new invite's code, and the ways to send it. */
export function InviteCode({ invite }: { invite: NewInvite }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handOver = useHandOver();
  const shareText = useShareText();
  const server = useAppSelector((state) => state.session.server);
  const farm = useFarm().farm.name;
  const { code, email } = invite;
  const [profile, until] = [t(`common.profile.${invite.profile}`), useFormat().moment(invite.expires_at)];
  const message = t('users.message', { farm, profile, server, email, code, until });

  const mail = (): Promise<unknown> => {
    const parts = [email, t('users.subject', { farm }), message.replaceAll('\n', '\r\n')];
    const [to = '', subject, body] = parts.map(encodeURIComponent);
    return Linking.openURL(`mailto:${to.replace('%40', '@')}?subject=${subject}&body=${body}`);
  };

  return (
    <Screen>
      <Card title={t('accounts.code')}>
        <Text selectable variant="title" tone="green" className="rounded-lg bg-tint py-5 text-center">
          {code}
        </Text>
        <Fact label={t('users.for')} value={email} />
        <Fact label={t('users.profile')} value={profile} />
        <Fact label={t('users.validUntil')} value={until} />
      </Card>
      <Notice text={t('users.sendIt')} />
      <Button icon="share-outline" label={t('users.share')} onPress={() => shareText(message, t('users.copied'))} />
      <Button kind="outline" icon="mail-outline" label={t('users.mail')} onPress={() => handOver(mail)} />
      <Button kind="plain" label={t('common.done')} onPress={navigation.goBack} />
    </Screen>
  );
}
