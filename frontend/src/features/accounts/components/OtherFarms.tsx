import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Card, type Action } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { farmChosen } from '../store/sessionSlice';

/** The user's other farms, if there are any. A tap switches. */
export function OtherFarms(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { account, farmId } = useAppSelector((state) => state.session);
  const actions = (account?.memberships ?? [])
    .filter(({ farm_id }) => farm_id !== farmId)
    .map(({ farm_id, farm_name, profile }): Action => ({
      icon: 'swap-horizontal-outline',
      label: farm_name,
      detail: t(`common.profile.${profile}`),
      onPress: () => dispatch(farmChosen(farm_id)),
    }));
  return (
    actions.length > 0 && (
      <Card flush title={t('accounts.switchFarm')}>
        <ActionRows actions={actions} />
      </Card>
    )
  );
}
