import { can } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Button, Card, ListCard, Screen, type IconName } from '@/components';
import { LanguagePills } from '@/features/accounts/components/LanguagePills';
import { OtherFarms } from '@/features/accounts/components/OtherFarms';
import { useSignOut } from '@/features/sync/hooks/useSignOut';
import { ABILITY_FOR, type ScreenName, type ScreenProps } from '@/navigation/routes';
import { TABS } from '@/navigation/tabs';
import { useAppSelector, useProfile } from '@/store/hooks';

const MENU = {
  records: {
    Units: 'water-outline',
    HarvestList: 'basket-outline',
    Diets: 'restaurant-outline',
    Reports: 'document-text-outline',
    Compare: 'analytics-outline',
  },
  farm: {
    Users: 'people-outline',
    Sensors: 'hardware-chip-outline',
    AlertRules: 'notifications-outline',
    FarmSettings: 'business-outline',
  },
  account: { Outbox: 'cloud-upload-outline', ChangePassword: 'key-outline', NewFarm: 'add-circle-outline' },
} satisfies Record<string, Partial<Record<ScreenName, IconName>>>;

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const email = useAppSelector((state) => state.session.account?.user.email ?? '');
  const signOut = useSignOut();
  const hasQueue = useAppSelector((state) => state.device.records.length > 0);
  const isUseful = (name: ScreenName): boolean => {
    if (name === 'HarvestList') return !TABS.Harvests.isFor(profile);
    return name !== 'Outbox' || hasQueue || can(profile, 'daily_work');
  };
  return (
    <Screen>
      <ListCard title={t(`common.profile.${profile}`)} subtitle={email} icon="person-outline" />
      {Object.entries(MENU).map(([group, icons]) => {
        const actions = (Object.entries(icons) as [ScreenName, IconName][])
          .filter(([name]) => can(profile, ABILITY_FOR[name]) && isUseful(name))
          .map(([name, icon]) => ({
            icon,
            label: t(`screens.${name}`),
            onPress: () => navigation.navigate(name as never),
          }));
        return (
          actions.length > 0 && (
            <Card key={group} flush title={t(`farms.menu.${group as keyof typeof MENU}`)}>
              <ActionRows actions={actions} />
            </Card>
          )
        );
      })}
      <OtherFarms />
      <Card title={t('accounts.language')}>
        <LanguagePills />
      </Card>
      <Button kind="dangerOutline" icon="log-out-outline" label={t('accounts.signOut')} onPress={signOut} />
    </Screen>
  );
}
