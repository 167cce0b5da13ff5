import type { SharedBook } from '@aquafarm/domain';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActionRows, Icon, Sheet, Text, type Action } from '@/components';
import { GrowthTab } from '@/features/lineage/components/GrowthTab';
import { TraceabilityTab } from '@/features/lineage/components/TraceabilityTab';
import { useTitle } from '@/hooks/useTitle';
import type { ScreenProps } from '@/navigation/routes';
import { BATCH_TABS, BatchTabs } from '../components/BatchTabs';
import { HealthTab } from '../components/health/HealthTab';
import { SummaryTab } from '../components/summary/SummaryTab';
import { TimelineTab } from '../components/timeline/TimelineTab';
import { WithBook } from '../components/WithBook';
import { useBatchActions } from '../hooks/useBatchActions';

function ActionsButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('batches.actions')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 rounded-lg bg-white pl-2 pr-3 active:opacity-70"
    >
      <Icon name="add" color="deep" />
      <Text variant="label" tone="green">
        {t('batches.actions')}
      </Text>
    </Pressable>
  );
}

function BatchDetail({ book, navigation, route }: ScreenProps<'BatchDetail'> & { book: SharedBook }): ReactElement {
  const { t } = useTranslation();
  const { id, code } = book.batch;
  const tab = BATCH_TABS.find((name) => name === route.params.tab) ?? 'summary';
  const actions = useBatchActions(book.batch);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const hasActions = actions.all.length > 0;

  useTitle(code);
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => hasActions && <ActionsButton onPress={() => setSheetOpen(true)} /> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, hasActions]);

  const closingSheet = (action: Action): Action => ({
    ...action,
    onPress() {
      setSheetOpen(false);
      action.onPress();
    },
  });

  return (
    <View className="flex-1">
      <BatchTabs chosen={tab} onChoose={(chosen) => navigation.setParams({ tab: chosen })} />
      {tab === 'summary' && (
        <SummaryTab
          book={book}
          asOf={route.params.asOf}
          onAsOf={(asOf) => navigation.setParams({ asOf })}
          actions={actions}
          onAllActions={() => setSheetOpen(true)}
        />
      )}
      {tab === 'timeline' && <TimelineTab book={book} />}
      {tab === 'growth' && <GrowthTab batchId={id} />}
      {tab === 'health' && <HealthTab book={book} />}
      {tab === 'traceability' && <TraceabilityTab batchId={id} />}
      {isSheetOpen && (
        <Sheet flush title={t('batches.actionsOf', { code })} onClose={() => setSheetOpen(false)}>
          <ActionRows actions={actions.all.map(closingSheet)} />
        </Sheet>
      )}
    </View>
  );
}

export function BatchDetailScreen(props: ScreenProps<'BatchDetail'>): ReactElement {
  const batchId = props.route.params?.batchId;
  return (
    <WithBook key={batchId} batchId={batchId}>
      {(book) => <BatchDetail {...props} book={book} />}
    </WithBook>
  );
}
