import { isStocked } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Screen } from '@/components';
import { WithBook } from '@/features/batches/components/WithBook';
import { WithEventDraft } from '@/features/batches/components/WithEventDraft';
import { useBatches } from '@/hooks/useFarmLists';
import { useTitle } from '@/hooks/useTitle';
import type { ScreenProps } from '@/navigation/routes';
import { BatchSelect } from '../components/BatchSelect';
import { FeedingForm } from '../components/FeedingForm';
import { NoLots } from '../components/NoLots';
import { useLots } from '../hooks/useFeed';

export function FeedingFormScreen({ route: { params } }: ScreenProps<'FeedingForm'>): ReactElement {
  const { t } = useTranslation();
  const hasLots = useLots().length > 0;
  const unitId = params?.unitId;
  const batches = useBatches().filter((batch) => isStocked(batch) && (!unitId || batch.state.unit_id === unitId));
  const [chosenId, choose] = useState(batches.length === 1 ? batches[0]?.id : undefined);
  useTitle(params?.eventId && t('feed.feeding.correct'));

  if (!hasLots)
    return (
      <Screen>
        <NoLots />
      </Screen>
    );
  return (
    <WithEventDraft<'feeding'> params={params}>
      {(draft) => {
        const batchId = draft.start?.batch_id ?? params?.batchId ?? chosenId;
        if (batchId)
          return <WithBook batchId={batchId}>{(book) => <FeedingForm book={book} draft={draft} />}</WithBook>;
        if (!batches.length) return <Empty icon="fish-outline" title={t('feed.noFish')} />;
        return (
          <Screen>
            <BatchSelect batches={batches} onChange={choose} />
          </Screen>
        );
      }}
    </WithEventDraft>
  );
}
