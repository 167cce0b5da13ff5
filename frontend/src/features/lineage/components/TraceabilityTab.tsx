import { sharesByHatchery, unitHistory, type Batch, type Family } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Card, Loading, Screen, type Action } from '@/components';
import { WithBook } from '@/features/batches/components/WithBook';
import { NeedsSignal } from '@/features/sync/components/NeedsSignal';
import { useCan } from '@/store/hooks';
import { FamilyPicture } from '../picture/FamilyPicture';
import { useFamilyQuery } from '../store/lineageApi';
import { useLineageWords } from '../useLineageWords';
import { useRecordRecall } from '../useRecordRecall';
import { useServerAnswer } from '../useServerAnswer';
import { ShareBar } from './ShareBar';
import { UnitHistory } from './UnitHistory';

function Origins({ batch, family }: { batch: Batch; family?: Family }): ReactElement {
  const { t } = useTranslation();
  const words = useLineageWords();
  const stockingsOf = (ids: string[]): string[] =>
    (family?.stockings ?? [])
      .filter(({ batch_id }) => ids.includes(batch_id))
      .map((stocking) => words.stocking(stocking, family?.batches.find(({ id }) => id === stocking.batch_id)?.code));
  return (
    <Card title={t('lineage.origins')}>
      {sharesByHatchery(batch.state.origins).map(({ hatchery, share_pct, batch_ids }) => (
        <ShareBar key={hatchery} label={hatchery} share_pct={share_pct} details={stockingsOf(batch_ids)} />
      ))}
    </Card>
  );
}

function TraceActions({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const recallOf = useRecordRecall();
  const navigation = useNavigation();
  const actions: Action[] = [
    {
      icon: 'qr-code-outline',
      label: t('screens.TraceCodes'),
      detail: t('lineage.qrHint'),
      onPress: () => navigation.navigate('TraceCodes', { batchId: batch.id }),
    },
    {
      icon: 'megaphone-outline',
      label: t('screens.Recall'),
      detail: t('lineage.recallHint'),
      onPress: () => navigation.navigate('Recall', { batchId: batch.id }),
    },
    ...batch.health.map(recallOf),
  ];
  return (
    <Card flush>
      <ActionRows actions={actions} />
    </Card>
  );
}

function Traceability({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const { id, code, stays, state } = batch;
  const query = useFamilyQuery(id);
  const { data: family, isOutOfReach } = useServerAnswer(query);
  const canManage = useCan('manage_batches');
  if (!family && !isOutOfReach) return <Loading />;

  const { batches, links } = family ?? { batches: [{ id, code, stays, emptied_at: state.emptied_at }], links: [] };
  return (
    <>
      {family ? (
        <FamilyPicture family={family} batchId={id} />
      ) : (
        <NeedsSignal text={t('lineage.familyNeedsSignal')} query={query} />
      )}
      <Origins batch={batch} family={family} />
      <UnitHistory spells={unitHistory(batches, links, id)} batchId={id} />
      {canManage && <TraceActions batch={batch} />}
    </>
  );
}

export function TraceabilityTab({ batchId }: { batchId: string }): ReactElement {
  return (
    <Screen>
      <WithBook batchId={batchId}>{({ batch }) => <Traceability batch={batch} />}</WithBook>
    </Screen>
  );
}
