import type { PendingInvite } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Card, QueryView, useConfirm, type Action } from '@/components';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import { useFormat } from '@/hooks/useFormat';
import { useFarm } from '@/store/hooks';
import { usePendingInvitesQuery, useWithdrawInviteMutation } from '../store/userApi';

export function PendingInvites(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const query = usePendingInvitesQuery(useFarm().farm.id);
  const [withdrawInvite] = useWithdrawInviteMutation();

  const withdraw = async ({ id, email }: PendingInvite): Promise<void> => {
    const question = {
      title: t('users.withdrawTitle'),
      body: t('users.withdrawBody', { email }),
      yes: t('users.withdraw'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await attempt(() => withdrawInvite(id).unwrap());
    await device.sync();
  };

  const toRow = (invite: PendingInvite): Action => ({
    icon: 'mail-outline',
    tone: 'info',
    label: invite.email,
    detail: `${t(`common.profile.${invite.profile}`)} · ${t('users.expires', { day: format.dayOf(invite.expires_at) })}`,
    onPress: () => withdraw(invite),
  });

  return (
    <QueryView query={query}>
      {(invites) =>
        invites.length > 0 && (
          <Card flush title={t('users.invited')}>
            <ActionRows actions={invites.map(toRow)} />
          </Card>
        )
      }
    </QueryView>
  );
}
