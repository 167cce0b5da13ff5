import { originalOf, recordId, type ShownEvent } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useRefusalText } from '@/hooks/useRefusalText';
import type { EventRecord } from '../../hooks/useEventRecord';
import { useOutbox } from '../../hooks/useUnsent';
import { BreachNotice } from '../BreachNotice';

interface EventNoticesProps {
  event: ShownEvent;
  record: EventRecord;
  onShowLatest(): void;
}

/** What has become of an entry, where that is anything but "it counts". */
export function EventNotices({ event, record, onShowLatest }: EventNoticesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const refusalText = useRefusalText();
  const { id, unsent, deleted, deleted_at, deleted_by, deleted_reason: reason, replaced_by } = event;
  const refusal = useOutbox().records.find(
    (queued) => queued.refusal && [recordId(queued), originalOf(queued)?.id].includes(id),
  )?.refusal;

  return (
    <>
      {event.hold_breach && !deleted && <BreachNotice />}
      {refusal && (
        <Notice
          tone="error"
          title={t(unsent === 'red' ? 'events.event.refused' : 'events.event.changeRefused')}
          text={refusalText(refusal)}
          action={{ label: t('screens.Outbox'), onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      {replaced_by ? (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('events.event.replaced')}
          action={{ label: t('events.event.toCurrent'), onPress: onShowLatest }}
        />
      ) : null}
      {deleted_at && !replaced_by ? (
        <Notice
          tone="warning"
          icon="trash-outline"
          title={t('events.event.deleted', { who: record.nameOf(deleted_by), when: format.moment(deleted_at) })}
          text={reason ? t('events.event.because', { reason }) : undefined}
        />
      ) : null}
      {(unsent === 'pending' || (unsent === 'removal' && !replaced_by)) && (
        <Notice icon="cloud-upload-outline" title={t('common.pending')} text={t('events.event.pending')} />
      )}
      {record.isLocked(event) && <Notice tone="neutral" icon="lock-closed" text={t('batches.closing.notice')} />}
    </>
  );
}
