import { batchesOf, holdAt, isOnlyHere, notFound, recordId, type ShownEvent } from '@aquafarm/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRows, Button, Card, Fact, LoadError, Loading, Screen, Text, type Action } from '@/components';
import { useRecordRecall } from '@/features/lineage/useRecordRecall';
import { useFormat } from '@/hooks/useFormat';
import { useTitle } from '@/hooks/useTitle';
import { FORM_OF_EVENT } from '@/navigation/forms';
import type { ScreenProps } from '@/navigation/routes';
import { useCan, useFarm } from '@/store/hooks';
import { DeleteSheet } from '../components/event/DeleteSheet';
import { EventNotices } from '../components/event/EventNotices';
import { VersionsCard } from '../components/event/VersionsCard';
import { EventIcon } from '../components/marks';
import { useEventFacts } from '../hooks/useEventFacts';
import { useEventRecord, type EventRecord } from '../hooks/useEventRecord';
import { useEventWords } from '../hooks/useEventWords';
import { useOutbox } from '../hooks/useUnsent';

/** The batches that an entry names, the recall that starts from it, and those of the holds that it broke. */
function useLinks(event: ShownEvent, codes: EventRecord['codes']): Action[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { books, farm } = useFarm();
  const recallOf = useRecordRecall();
  const canRecall = useCan('manage_batches') && !event.deleted && !event.unsent;
  const links = batchesOf(event).flatMap((batchId): Action[] => {
    const batch = books[batchId]?.batch;
    const code = batch?.code ?? codes[batchId];
    const onPress = (): void => navigation.navigate('BatchDetail', { batchId });
    return code && !batch?.removed
      ? [{ icon: 'fish-outline', label: t('events.event.openBatch', { code }), onPress }]
      : [];
  });
  if (!canRecall || (event.type !== 'harvest' && event.type !== 'health')) return links;
  const recall: Action = {
    icon: 'megaphone-outline',
    label: t('batches.action.recall'),
    detail: t(`events.event.recall.${event.type}`),
    onPress: () =>
      navigation.navigate('Recall', event.type === 'harvest' ? { harvestId: event.id } : { healthId: event.id }),
  };
  const broken = event.hold_breach ? holdAt(books[event.batch_id]?.batch.health ?? [], event, farm.tz) : null;
  return [...(broken?.records ?? []).map(recallOf), recall, ...links];
}

interface EventDetailProps {
  event: ShownEvent;
  record: EventRecord;
  /** With no id, whichever version is the latest, now and after a correction. */
  onShow(id?: string): void;
}

function EventDetail({ event, record, onShow }: EventDetailProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { versions, codes, nameOf, isLocked } = record;
  const facts = useEventFacts(codes)(event);
  const links = useLinks(event, codes);
  const [isDeleting, setDeleting] = useState(false);
  const [canManage, isAdmin] = [useCan('manage_batches'), useCan('administer')];
  const { id, batch_id: batchId, type, deleted, unsent } = event;
  // Anyone may mend their own slip before it has left the phone.
  const isDraft = useOutbox().records.some((queued) => recordId(queued) === id && isOnlyHere(queued));
  const canChange = (canManage || isDraft) && !deleted && unsent !== 'red' && !isLocked(event);
  const canDelete = type !== 'health' || isAdmin || (isDraft && !event.replaces);
  const sentence = words.sentence(event, { codes });
  useTitle(t(`common.eventType.${event.type === 'health' ? event.payload.kind : type}`));

  const correct = (): void => {
    onShow();
    navigation.navigate(FORM_OF_EVENT[type], { batchId, eventId: id });
  };

  return (
    <Screen>
      <EventNotices event={event} record={record} onShowLatest={() => onShow()} />
      <Card>
        <View className="flex-row items-center gap-3">
          <EventIcon event={event} />
          <Text
            variant="section"
            tone={deleted ? 'muted' : 'ink'}
            className={`flex-1 ${deleted ? 'line-through' : ''}`}
          >
            {sentence}
          </Text>
        </View>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        <View className="gap-3 border-t border-divider pt-3">
          <Fact label={t('events.field.by')} value={nameOf(event.user_id)} />
          <Fact label={t('events.field.entered')} value={format.moment(event.entered_at)} />
        </View>
      </Card>
      {canChange && (
        <View className="flex-row flex-wrap gap-3">
          <Button icon="pencil" label={t('events.event.correct')} onPress={correct} className="grow-[2]" />
          {canDelete && (
            <Button
              kind="dangerOutline"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => setDeleting(true)}
              className="grow"
            />
          )}
        </View>
      )}
      {canChange && !canDelete && (
        <Text variant="small" tone="muted">
          {t('events.event.onlyAdmin')}
        </Text>
      )}
      {(versions.length > 1 || event.replaces !== undefined) && (
        <VersionsCard record={record} shownId={id} onShow={onShow} />
      )}
      {links.length > 0 && (
        <Card flush>
          <ActionRows actions={links} />
        </Card>
      )}
      {isDeleting && (
        <DeleteSheet
          event={event}
          sentence={sentence}
          isInView={isFocused}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

function EventVersions({ batchId, eventId }: { batchId: string; eventId: string }): ReactElement {
  const record = useEventRecord(batchId, eventId);
  const [shownId, setShownId] = useState<string | undefined>(eventId);
  const event = record.versions.find(({ id }) => id === shownId) ?? record.versions.at(-1);
  if (event) return <EventDetail event={event} record={record} onShow={setShownId} />;
  return record.error ? <LoadError error={record.error} onRetry={record.retry} /> : <Loading />;
}

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>): ReactElement {
  const { batchId, eventId } = route.params ?? {};
  if (!eventId) return <LoadError error={notFound('event')} onRetry={navigation.goBack} />;
  return <EventVersions key={eventId} batchId={batchId} eventId={eventId} />;
}
