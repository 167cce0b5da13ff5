import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryView, Screen } from '@/components';
import type { ScreenProps, StackParams } from '@/navigation/routes';
import { useOnline } from '@/store/hooks';
import { ProvenanceView } from '../components/ProvenanceView';
import { ReachView } from '../components/ReachView';
import { useRecallQuery, type RecallTarget } from '../store/lineageApi';

function targetOf({ batchId, feedLotId, healthId, harvestId }: StackParams['Recall'] = {}): RecallTarget {
  if (healthId || harvestId) return { of: 'events', id: (healthId || harvestId) as string };
  return feedLotId ? { of: 'feed-lots', id: feedLotId } : { of: 'batches', id: batchId ?? '' };
}

export function RecallScreen({ route }: ScreenProps<'Recall'>): ReactElement {
  const { t } = useTranslation();
  const query = useRecallQuery(targetOf(route.params));
  const online = useOnline();
  return (
    <Screen>
      <QueryView query={query}>
        {(recall) => (
          <>
            {(!online || query.isError) && <Notice tone="warning" text={t('lineage.recall.mayBeStale')} />}
            {recall.direction === 'forward' ? <ReachView recall={recall} /> : <ProvenanceView recall={recall} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
