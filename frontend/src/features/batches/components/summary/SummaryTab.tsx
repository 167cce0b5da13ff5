import { breachesIn, endOfFarmDay, farmDay, isDay, viewBatch, type Day, type SharedBook } from '@aquafarm/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRows, Button, Card, Empty, LoadError, Loading, Notice, Screen, Text } from '@/components';
import { DayPicker } from '@/components/forms';
import { useFormat, useZone } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { BatchActions } from '../../hooks/useBatchActions';
import { usePastBatch } from '../../hooks/usePastBatch';
import { BreachNotice } from '../BreachNotice';
import { HoldNotice } from '../holds';
import { UnsentNotice } from '../UnsentNotice';
import { BalanceCard, DeathsCard } from './countCards';
import { AboutCard, IndicesCard, StockCard } from './figureCards';

interface SummaryTabProps {
  book: SharedBook;
  asOf?: Day;
  onAsOf(day: Day | undefined): void;
  actions: BatchActions;
  onAllActions(): void;
}

export function SummaryTab({ book, asOf, onAsOf, actions, onAllActions }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tz = useZone();
  const now = useNow();
  const { batch } = book;
  const today = farmDay(now, tz);
  const pastDay = asOf && isDay(asOf) && asOf < today ? asOf : undefined;
  const pastEnd = pastDay && endOfFarmDay(pastDay, tz);
  const hadBegun = !pastEnd || batch.state.start.at <= pastEnd;
  const { past, isFeedKnown, error, retry } = usePastBatch(book, hadBegun ? pastEnd : undefined);
  const view = hadBegun && past && viewBatch(batch, pastEnd ?? now, tz, pastEnd ? past.state : undefined);
  const breaches = breachesIn(book);
  // The cards below the fold follow a moment later, so that the batch opens, and a new entry shows, sooner.
  const lowerCards = useDeferredValue(
    view && (
      <>
        <IndicesCard batch={{ ...batch, ...past }} isFeedKnown={isFeedKnown} />
        <BalanceCard state={past.state} />
        <DeathsCard past={past} />
        <AboutCard view={view} />
      </>
    ),
    false,
  );

  return (
    <Screen>
      {breaches.length > 0 && <BreachNotice harvests={breaches} />}
      <View className="flex-row items-center gap-3">
        <Text variant="label" tone="muted">
          {t('batches.summary.asOf')}
        </Text>
        <View className="flex-1">
          <DayPicker
            label={t('batches.summary.asOf')}
            value={pastDay ?? today}
            onChange={(day) => onAsOf(day && day < today ? day : undefined)}
          />
        </View>
      </View>
      {pastDay && (
        <Notice
          icon="time-outline"
          text={t('batches.summary.pastNotice', { day: format.day(pastDay) })}
          action={{ label: t('batches.summary.backToToday'), onPress: () => onAsOf(undefined) }}
        />
      )}
      {!hadBegun && (
        <Empty
          icon="calendar-outline"
          title={t('batches.summary.notBegun')}
          hint={t('batches.summary.beganOn', { day: format.dayOf(batch.state.start.at) })}
        />
      )}
      {hadBegun && !past && (error ? <LoadError error={error} onRetry={retry} /> : <Loading />)}
      {view && (
        <>
          {view.hold && view.count_current > 0 && <HoldNotice hold={view.hold} batchId={batch.id} />}
          {batch.closed && !pastDay && <Notice tone="neutral" icon="lock-closed" text={t('batches.closing.notice')} />}
          <UnsentNotice batchId={batch.id} />
          <StockCard view={view} state={past.state} day={pastDay ?? today} isToday={!pastDay} />
          {!pastDay && actions.all.length > 0 && (
            <Card flush>
              <ActionRows actions={actions.usual} />
              {actions.all.length > actions.usual.length && (
                <View className="border-t border-divider">
                  <Button kind="plain" size="large" label={t('batches.allActions')} onPress={onAllActions} />
                </View>
              )}
            </Card>
          )}
        </>
      )}
      {lowerCards}
    </Screen>
  );
}
