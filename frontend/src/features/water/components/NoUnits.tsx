import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components';
import { useCan } from '@/store/hooks';

/** In place of what needs a unit. */
export function NoUnits(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = useCan('administer');
  return (
    <Empty
      icon="water-outline"
      title={t('farms.noUnits')}
      hint={t(canAdd ? 'farms.noUnitsHint' : 'farms.noUnitsAskAdmin')}
      action={canAdd ? { label: t('farms.addUnit'), onPress: () => navigation.navigate('UnitForm') } : undefined}
    />
  );
}
