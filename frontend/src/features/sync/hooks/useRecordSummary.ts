import { measuredIn, type FarmCopy, type Happening, type Instant, type OutboxRecord } from '@aquafarm/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { useEventWords, type EventWords } from '@/features/batches/hooks/useEventWords';
import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/i18n/format';
import { useFarm } from '@/store/hooks';

/** A queued record in words. */
export interface RecordSummary {
  icon: IconName;
  title: string;
  /** Where and when. */
  subtitle: string;
  /** What was entered. */
  facts: string;
  remark?: string;
}

interface Words {
  t: TFunction;
  format: Format;
  farm: FarmCopy;
  events: EventWords;
}

type Part = string | undefined;

const joined = (parts: Part[]): string => parts.filter(Boolean).join(' · ');

function summaryOfEvent(event: Happening, change: 'new' | 'correction' | 'deletion', words: Words): RecordSummary {
  const { t, format, farm } = words;
  const kind = event.type === 'health' ? event.payload.kind : event.type;
  const batch = farm.books[event.batch_id]?.batch;
  const [code, unitId] =
    event.type === 'stocking' ? [event.payload.code, event.payload.unit_id] : [batch?.code, batch?.state.unit_id];
  const when = event.type === 'stocking' ? format.dayOf(event.at) : format.moment(event.at);
  return {
    icon: change === 'deletion' ? 'trash-outline' : EVENT_ICONS[kind],
    title: t(`sync.change.${change}`, { what: t(`common.eventType.${kind}`) }),
    subtitle: joined([code, farm.units[unitId ?? '']?.name, when]),
    facts: words.events.sentence(event),
    remark: words.events.remark(event),
  };
}

function summaryOf(record: OutboxRecord, words: Words): RecordSummary {
  const { t, format, farm } = words;
  const placed = (name: Part, at: Instant): string => joined([name, format.moment(at)]);
  if (record.path === '/events') return summaryOfEvent(record.body, record.original ? 'correction' : 'new', words);
  if (record.path === '/event-deletions') return summaryOfEvent(record.original, 'deletion', words);
  if (record.path === '/readings') {
    const values = measuredIn(record.body).map(([param, value]) =>
      t(`sync.measured.${param}`, { value: format.number(value, 3) }),
    );
    const subtitle = placed(farm.units[record.body.unit_id]?.name, record.body.at);
    return { icon: 'water-outline', title: t('sync.reading'), subtitle, facts: joined(values) };
  }
  const { kind, kg, reason, feed_lot_id } = record.body;
  const subtitle = placed(farm.feed_lots[feed_lot_id]?.product, record.entered_at);
  return { icon: 'cube-outline', title: t(`sync.move.${kind}`), subtitle, facts: format.kg(kg), remark: reason };
}

export function useRecordSummary(): (record: OutboxRecord) => RecordSummary {
  const { t } = useTranslation();
  const words = { t, format: useFormat(), farm: useFarm(), events: useEventWords() };
  return (record) => {
    try {
      return summaryOf(record, words);
    } catch {
      // A record damaged on disk must still be listed, so that it can be discarded.
      return { icon: 'help-outline', title: t('sync.damaged'), subtitle: '', facts: '' };
    }
  };
}
