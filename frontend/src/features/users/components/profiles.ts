import { PROFILES, type Profile } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import type { IconName, Option } from '@/components';

export const PROFILE_ICONS: Record<Profile, IconName> = {
  admin: 'shield-checkmark-outline',
  technician: 'flask-outline',
  feeder: 'restaurant-outline',
  plant: 'basket-outline',
};

export function useProfileOptions(): (Option<Profile> & { detail: string; icon: IconName })[] {
  const { t } = useTranslation();
  return PROFILES.map((value) => ({
    value,
    label: t(`common.profile.${value}`),
    detail: t(`users.may.${value}`),
    icon: PROFILE_ICONS[value],
  }));
}
