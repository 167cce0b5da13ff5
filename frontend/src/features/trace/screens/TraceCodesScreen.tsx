import { isLoopbackLink, type Batch, type TraceCode } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, ListCard, ListScreen, Notice, QueryView, useConfirm } from '@/components';
import { WithBook } from '@/features/batches/components/WithBook';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import { useFormat } from '@/hooks/useFormat';
import { useTitle } from '@/hooks/useTitle';
import type { ScreenProps } from '@/navigation/routes';
import { CodeCard } from '../components/CodeCard';
import { useCreateTraceCodeMutation, useRevokeTraceCodeMutation, useTraceCodesQuery } from '../store/traceApi';

function Codes({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const query = useTraceCodesQuery(batch.id);
  const [createCode, { isLoading }] = useCreateTraceCodeMutation();
  const [revokeCode] = useRevokeTraceCodeMutation();
  useTitle(`${t('screens.TraceCodes')} · ${batch.code}`);

  const create = async (): Promise<void> => {
    if (await attempt(() => createCode(batch.id).unwrap())) await query.refetch();
  };
  // A code can be revoked but never removed, so a stray tap must not make one.
  const createAnother = async (): Promise<void> => {
    const question = { title: t('trace.anotherTitle'), body: t('trace.anotherBody'), yes: t('trace.generate') };
    if (await confirm(question)) await create();
  };
  const revoke = async ({ id }: TraceCode): Promise<void> => {
    const question = {
      title: t('trace.revokeTitle'),
      body: t('trace.revokeBody'),
      yes: t('trace.revoke'),
      danger: true,
    };
    if ((await confirm(question)) && (await attempt(() => revokeCode(id).unwrap()))) await device.sync();
  };

  const list = (codes: TraceCode[]): ReactElement => {
    const live = codes.filter(({ revoked }) => !revoked);
    const header = (
      <>
        {live.length === 0 && <Empty icon="qr-code-outline" title={t('trace.none')} hint={t('trace.noneHint')} />}
        {live.some(({ url }) => isLoopbackLink(url)) && (
          <Notice tone="warning" title={t('trace.loopback')} text={t('trace.loopbackHint')} />
        )}
        <Button
          kind={live.length ? 'outline' : 'primary'}
          icon="add"
          label={t(live.length ? 'trace.another' : 'trace.generate')}
          busy={isLoading || query.isFetching}
          onPress={live.length ? createAnother : create}
        />
      </>
    );
    return (
      <ListScreen
        header={header}
        data={[...live, ...codes.filter(({ revoked }) => revoked)]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          item.revoked ? (
            <ListCard
              title={t('trace.revoked')}
              subtitle={t('trace.madeOn', { moment: format.moment(item.created_at) })}
              icon="ban-outline"
              tone="neutral"
            />
          ) : (
            <CodeCard batch={batch} code={item} onRevoke={() => revoke(item)} />
          )
        }
      />
    );
  };
  return <QueryView query={query}>{list}</QueryView>;
}

export function TraceCodesScreen({ route }: ScreenProps<'TraceCodes'>): ReactElement {
  return <WithBook batchId={route.params?.batchId}>{({ batch }) => <Codes batch={batch} />}</WithBook>;
}
