import { recordId } from '@aquafarm/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Empty, ListScreen, Text } from '@/components';
import { useAttempt } from '@/hooks/useAttempt';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useAppSelector } from '@/store/hooks';
import { useDevice } from '../components/DeviceProvider';
import { RecordCard } from '../components/RecordCard';
import { useSyncedText } from '../hooks/useSyncedText';
import { selectStandings } from '../store/standings';

function Overview(): ReactElement {
  const { t } = useTranslation();
  const [device, attempt, refusalText, synced] = [useDevice(), useAttempt(), useRefusalText(), useSyncedText()];
  const failure = useAppSelector((state) => state.device.failure);
  const { red, waiting, pending } = useAppSelector(selectStandings);
  const [isBusy, setBusy] = useState(false);
  const counts = Object.entries({ red, waiting, pending })
    .filter(([, some]) => some.length)
    .map(([status, some]) => t(`sync.count.${status as 'red'}`, { count: some.length }));

  const send = (redIds: string[]): void => {
    setBusy(true);
    void attempt(async () => {
      await device.resend(redIds);
      if (device.state.failure) throw device.state.failure;
    }).then(() => setBusy(false));
  };
  return (
    <Card title={counts.join(' · ') || undefined}>
      <Text variant="small" tone="muted">
        {synced}
      </Text>
      {failure && <Text>{failure.code === 'unreachable' ? t('sync.keptUntilSignal') : refusalText(failure)}</Text>}
      <Button kind="outline" icon="sync-outline" label={t('sync.syncNow')} busy={isBusy} onPress={() => send([])} />
      {red.length > 1 && (
        <Button
          kind="plain"
          label={t('sync.resendAll')}
          disabled={isBusy}
          onPress={() => send(red.map(({ record }) => recordId(record)))}
        />
      )}
    </Card>
  );
}

/** What needs a person comes first. Of the rest, the latest entry does, as the one most likely to be looked for. */
export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { red, waiting, pending } = useAppSelector(selectStandings);
  const standings = useMemo(() => [...red, ...waiting, ...[...pending].reverse()], [red, waiting, pending]);
  return (
    <ListScreen
      header={<Overview />}
      data={standings}
      keyExtractor={({ record }) => recordId(record)}
      getItemType={({ status }) => status}
      renderItem={({ item }) => <RecordCard {...item} />}
      ListEmptyComponent={<Empty icon="cloud-done-outline" title={t('sync.empty')} hint={t('sync.emptyHint')} />}
    />
  );
}
