import { feedingsKnownSince, type SharedBook, type TimelineFilter } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loading, Notice, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import type { Timeline } from '../../hooks/useTimeline';

interface TimelineEndProps {
  book: SharedBook;
  filter: TimelineFilter;
  timeline: Timeline;
}

/** Says why the list stops where it does. */
export function TimelineEnd({ book, filter, timeline }: TimelineEndProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { rows, rest, readTo, failure, retry } = timeline;
  if (rest === 'loading') return <Loading />;

  const feedingsSince = (filter.type ?? 'feeding') === 'feeding' && feedingsKnownSince(book);
  const lacks = [
    book.opening && t('events.timeline.lacksOlder', { day: format.moment(book.opening.place.at) }),
    feedingsSince && t('events.timeline.lacksFeedings', { day: format.moment(feedingsSince) }),
    book.batch.state.totals.moved_in > 0 && t('events.timeline.lacksInherited'),
    filter.deleted && t('events.timeline.lacksDeleted'),
  ].filter(Boolean);

  if (rest === 'unreachable' && lacks.length > 0) {
    return (
      <View className="pt-4">
        <Notice
          icon="cloud-offline-outline"
          title={t(failure ? 'events.timeline.failed' : 'events.timeline.endOfDevice')}
          text={readTo ? t('events.timeline.wholeSince', { day: format.moment(readTo) }) : lacks.join(' ')}
          action={failure && { label: t('common.retry'), onPress: retry }}
        />
      </View>
    );
  }
  if (rest === 'none' && rows.length === 0) return null;
  const words = rows.length === 0 ? 'none' : filter.type ? 'noOlder' : 'start';
  return (
    <Text variant="small" tone="muted" className="py-6 text-center">
      {t(`events.timeline.${words}`)}
    </Text>
  );
}
