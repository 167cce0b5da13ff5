import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components';
import { NoUnits } from '@/features/water/components/NoUnits';
import { useUnits } from '@/hooks/useFarmLists';
import { useCan } from '@/store/hooks';

/** Leads to the step that the farm lacks, or names who can take it. */
export function NothingStocked(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canStock = useCan('manage_batches');
  const stock = { label: t('feed.today.stock'), onPress: () => navigation.navigate('StockingForm') };
  return useUnits().length ? (
    <Empty
      icon="fish-outline"
      title={t('feed.noFish')}
      hint={t(canStock ? 'feed.today.noFishHint' : 'feed.today.noFishAsk')}
      action={canStock ? stock : undefined}
    />
  ) : (
    <NoUnits />
  );
}
