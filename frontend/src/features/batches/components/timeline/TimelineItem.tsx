import { farmDay, receiverOf, shiftDay, type Day, type TimelineLine, type TimelineRow } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Icon, Text } from '@/components';
import { useFormat, useZone } from '@/hooks/useFormat';
import { now } from '@/services/clock';
import { useEventWords } from '../../hooks/useEventWords';
import { BreachBadge, EventIcon, PendingBadge } from '../marks';

interface Edges {
  /** Whether the row opens, and closes, its day's card. A heading is first at the top of the list. */
  isFirst: boolean;
  isLast: boolean;
}

interface FrameProps extends Edges {
  mark?: 'pending' | 'red';
  isOpen?: boolean;
  onPress(): void;
  children: ReactNode;
}

const MARKS = { pending: 'border-l-4 border-l-info pl-[9px]', red: 'border-l-4 border-l-error pl-[9px]' };

/** A screen reader reads all of the row's text as its label. */
function Frame({ isFirst, isLast, mark, isOpen, onPress, children }: FrameProps): ReactElement {
  const corners = `${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl border-b' : ''}`;
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 border-x border-t border-line bg-white py-2.5 pr-3 active:bg-tint ${corners} ${mark ? MARKS[mark] : 'pl-3'}`}
    >
      {children}
    </Pressable>
  );
}

function DayHeading({ day, isFirst }: { day: Day; isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = farmDay(now(), useZone());
  const name = day === today ? t('common.today') : day === shiftDay(today, -1) ? t('common.yesterday') : '';
  return (
    <Text variant="label" tone="muted" role="heading" aria-level={2} className={`pb-2 ${isFirst ? '' : 'pt-4'}`}>
      {name ? `${name}, ${format.day(day)}` : format.day(day, 'EEE d MMM yyyy')}
    </Text>
  );
}

function Marks({ line }: { line: TimelineLine }): ReactElement | null {
  const { t } = useTranslation();
  const { inherited, seen_in_code: code, unsent, deleted, replaced_by, replaces, hold_breach } = line;
  const fate = replaced_by ? t('events.timeline.replaced') : t('events.timeline.deleted');
  const marks = [
    hold_breach && !deleted && <BreachBadge key="breach" />,
    inherited && <Badge key="in" tone="neutral" icon="git-branch" label={t('events.timeline.inherited', { code })} />,
    unsent === 'red' && <Badge key="red" tone="error" icon="close" label={t('events.timeline.refused')} />,
    unsent === 'pending' && <PendingBadge key="pending" />,
    unsent === 'removal' && !replaced_by && <PendingBadge key="gone" label={t('events.timeline.deletionPending')} />,
    deleted && (!unsent || replaced_by) && <Badge key="deleted" tone="neutral" icon="trash-outline" label={fate} />,
    replaces && !deleted && <Badge key="new" tone="neutral" icon="pencil" label={t('events.timeline.corrected')} />,
  ].filter(Boolean);
  return marks.length ? <View className="flex-row flex-wrap gap-1 pt-1">{marks}</View> : null;
}

function Line({ line, isFolded, ...edges }: Edges & { line: TimelineLine; isFolded: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords();
  const navigation = useNavigation();
  const { id, batch_id, type, unsent, deleted, count_after: count, weight_after_g } = line;
  const codes = { [batch_id]: line.batch_code, [receiverOf(line) ?? '']: line.receiver_code };
  const remarks = [
    type !== 'stocking' && format.time(line.at),
    words.remark(line),
    unsent === 'pending' && count === null && t('events.timeline.uncounted'),
  ];
  const open = (): void =>
    unsent === 'red'
      ? navigation.navigate('Outbox')
      : navigation.navigate('EventDetail', { batchId: line.seen_in, eventId: id });

  return (
    <Frame {...edges} mark={unsent === 'removal' ? 'pending' : unsent} onPress={open}>
      {isFolded ? <View className="w-10" /> : <EventIcon event={line} />}
      <View className="flex-1">
        <Text variant="label" tone={deleted ? 'muted' : 'ink'} className={deleted ? 'line-through' : ''}>
          {words.sentence(line, { seenIn: line.seen_in, codes })}
        </Text>
        <Text variant="caption" tone="muted">
          {remarks.filter(Boolean).join(' · ')}
        </Text>
        {line.payload.note ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t('events.timeline.note', { note: line.payload.note })}
          </Text>
        ) : null}
        <Marks line={line} />
      </View>
      {count !== null && type !== 'feeding' && (
        <View
          role="img"
          aria-label={t('events.timeline.after', { count, weight: format.grams(weight_after_g) })}
          className="items-end"
        >
          <Text variant="strong" tone={line.inherited ? 'muted' : 'ink'}>
            {format.number(count)}
          </Text>
          <Text variant="caption" tone="muted">
            {format.grams(count > 0 ? weight_after_g : null)}
          </Text>
        </View>
      )}
    </Frame>
  );
}

type FeedingsRow = TimelineRow & { kind: 'feedings' };

function Feedings({ row, onToggle, ...edges }: Edges & { row: FeedingsRow; onToggle(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lines, kg, isOpen } = row;
  const [latest] = lines;
  const unsent = lines.some((line) => line.unsent) ? 'pending' : undefined;
  return (
    <Frame {...edges} mark={unsent} isOpen={isOpen} onPress={onToggle}>
      <EventIcon event={latest} />
      <View className="flex-1">
        <Text variant="label">{t('events.timeline.feedings', { count: lines.length, kg: format.kg(kg) })}</Text>
        <Text variant="caption" tone="muted">
          {`${format.time((lines.at(-1) ?? latest).at)} – ${format.time(latest.at)}`}
        </Text>
        <Marks line={{ ...latest, unsent, replaces: undefined }} />
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
    </Frame>
  );
}

export const TimelineItem = memo(function TimelineItem({
  row,
  onToggle,
  ...edges
}: Edges & { row: TimelineRow; onToggle(key: string): void }): ReactElement {
  if (row.kind === 'day') return <DayHeading day={row.day} isFirst={edges.isFirst} />;
  if (row.kind === 'feedings') return <Feedings {...edges} row={row} onToggle={() => onToggle(row.key)} />;
  return <Line {...edges} line={row.line} isFolded={row.isFolded} />;
});
