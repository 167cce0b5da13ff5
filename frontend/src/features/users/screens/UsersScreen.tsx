import type { Membership, MembershipChange } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Button, Card, QueryView, Screen, type Action } from '@/components';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import { useAppSelector, useFarm } from '@/store/hooks';
import { MemberSheet } from '../components/MemberSheet';
import { PendingInvites } from '../components/PendingInvites';
import { PROFILE_ICONS } from '../components/profiles';
import { useChangeMembershipMutation, useMembershipsQuery } from '../store/userApi';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const attempt = useAttempt();
  const ownId = useAppSelector((state) => state.session.account?.user.id);
  const query = useMembershipsQuery(useFarm().farm.id);
  const [changeMembership] = useChangeMembershipMutation();
  const [opened, setOpened] = useState<Membership | null>(null);

  const apply = async (member: Membership, change: MembershipChange): Promise<void> => {
    setOpened(null);
    if (!(await attempt(() => changeMembership({ id: member.id, ...change }).unwrap()))) return;
    showToast(t('common.saved'));
    await device.sync();
  };

  const toRow = (member: Membership): Action => {
    const profile = t(`common.profile.${member.profile}`);
    return {
      icon: PROFILE_ICONS[member.profile],
      tone: member.active ? 'green' : 'neutral',
      label: member.email,
      detail: member.user_id === ownId ? t('users.you', { profile }) : profile,
      onPress: () => setOpened(member),
    };
  };

  const group = (title: string, members: Membership[]): ReactElement | false =>
    members.length > 0 && (
      <Card flush title={title}>
        <ActionRows actions={members.map(toRow)} />
      </Card>
    );

  return (
    <QueryView query={query}>
      {(members) => (
        <Screen>
          <Button
            icon="person-add-outline"
            label={t('screens.InviteForm')}
            onPress={() => navigation.navigate('InviteForm')}
          />
          {group(
            t('users.members'),
            members.filter(({ active }) => active),
          )}
          <PendingInvites />
          {group(
            t('users.deactivated'),
            members.filter(({ active }) => !active),
          )}
          {opened && (
            <MemberSheet
              member={opened}
              isOwn={opened.user_id === ownId}
              onChange={(change) => apply(opened, change)}
              onClose={() => setOpened(null)}
            />
          )}
        </Screen>
      )}
    </QueryView>
  );
}
