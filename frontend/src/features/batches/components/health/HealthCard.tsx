import { codeIn, daysBetween, healthPhaseOn, type Day, type HealthRecord, type LedgerEvent } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Fact, ListCard } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { useCan, useFarm } from '@/store/hooks';
import { useHealthFacts } from '../../hooks/useEventFacts';
import { PendingBadge } from '../marks';

interface HealthCardProps {
  /** The batch on show, which may have inherited the record. */
  batchId: string;
  record: HealthRecord;
  event?: LedgerEvent;
  today: Day;
}

export function HealthCard({ batchId, record, event, today }: HealthCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const healthFacts = useHealthFacts();
  const { books } = useFarm();
  const canManage = useCan('manage_batches');
  const { id, batch_id, kind, product, release } = record;
  const phase = healthPhaseOn(record, today);
  const holds = phase === 'running' || phase === 'withdrawal';
  const name = product ?? t(`common.eventType.${kind}`);
  const entry = { batchId: batch_id, eventId: id };
  const dose = event?.type === 'health' ? event.payload.dose : undefined;
  const daysLeft = holds && release && t('batches.health.daysLeft', { count: daysBetween(today, release) });

  const badges = (
    <>
      <Badge
        tone={holds ? 'warning' : phase === 'released' ? 'green' : 'neutral'}
        icon={holds ? 'hand-left' : phase === 'released' ? 'checkmark' : 'calendar-outline'}
        label={[t(`batches.health.phase.${phase}`), daysLeft].filter(Boolean).join(', ')}
      />
      {batch_id !== batchId && (
        <Badge
          tone="neutral"
          icon="git-branch"
          label={t('batches.health.inherited', { code: codeIn(books, batch_id, batchId) })}
        />
      )}
      {event?.pending && <PendingBadge />}
    </>
  );
  const buttons = [
    !release && (
      <Button
        key="end"
        kind="plain"
        size="small"
        icon="stop-circle-outline"
        label={t('batches.health.end')}
        spoken={t('batches.health.endOf', { record: name })}
        onPress={() => navigation.navigate('HealthForm', entry)}
      />
    ),
    !event?.pending && (
      <Button
        key="recall"
        kind="plain"
        size="small"
        icon="megaphone-outline"
        label={t('batches.action.recall')}
        spoken={t('batches.health.recallOf', { record: name })}
        onPress={() => navigation.navigate('Recall', { healthId: id })}
      />
    ),
  ].filter(Boolean);

  return (
    <ListCard
      title={name}
      subtitle={product && t(`common.eventType.${kind}`)}
      icon={EVENT_ICONS[kind]}
      tone={holds ? 'warning' : 'neutral'}
      edge={holds ? 'warning' : undefined}
      badges={badges}
      onPress={() => navigation.navigate('EventDetail', entry)}
      footer={canManage && buttons.length > 0 && buttons}
    >
      <View className="gap-1.5">
        {healthFacts({ ...record, dose, end: record.end ?? undefined }).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </View>
    </ListCard>
  );
}
