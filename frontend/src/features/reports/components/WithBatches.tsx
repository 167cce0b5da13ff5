import type { BatchView } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, QueryView, Screen } from '@/components';
import { useFarm } from '@/store/hooks';
import { useBatchesEverQuery } from '../store/reportApi';

interface Props {
  /** With fewer batches than this, the screen offers to stock one. */
  least: number;
  tooFew: { title: string; hint: string };
  children(batches: BatchView[]): ReactNode;
}

/** Gives all of the farm's batches, newest first. */
export function WithBatches({ least, tooFew, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBatchesEverQuery(useFarm().farm.id);
  const stock = { label: t('reports.stock'), onPress: () => navigation.navigate('StockingForm') };
  return (
    <QueryView query={query}>
      {(batches) =>
        batches.length < least ? (
          <Screen>
            <Empty icon="analytics-outline" {...tooFew} action={stock} />
          </Screen>
        ) : (
          children(batches)
        )
      }
    </QueryView>
  );
}
