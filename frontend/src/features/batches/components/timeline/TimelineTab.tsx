import { EVENT_TYPES, type SharedBook, type TimelineFilter, type TimelineRow } from '@aquafarm/domain';
import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Empty, Icon, ListScreen, Pills, Text } from '@/components';
import { useTimeline, type RowsInView } from '../../hooks/useTimeline';
import { useUnsent } from '../../hooks/useUnsent';
import { UnsentNotice } from '../UnsentNotice';
import { TimelineEnd } from './TimelineEnd';
import { TimelineItem } from './TimelineItem';

interface ListProps {
  book: SharedBook;
  filter: TimelineFilter;
  onFilter(filter: TimelineFilter): void;
}

function DeletedSwitch({ isOn, onPress }: { isOn: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="switch"
      aria-label={t('events.timeline.showDeleted')}
      aria-checked={isOn}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 self-start active:opacity-70"
    >
      <Icon name={isOn ? 'checkbox' : 'square-outline'} size={24} color={isOn ? 'green' : 'muted'} />
      <Text variant="label" className="shrink">
        {t('events.timeline.showDeleted')}
      </Text>
    </Pressable>
  );
}

function TimelineList({ book, filter, onFilter }: ListProps): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  const [inView, setInView] = useState<RowsInView>({ first: 0, last: 0 });
  const timeline = useTimeline(book, filter, opened, inView);
  const { rows, rest } = timeline;
  const { pending, red } = useUnsent()(book.batch.id);

  const watch = useCallback(({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }) => {
    const indexes = viewableItems.map(({ index }) => index ?? 0);
    if (indexes.length) setInView({ first: Math.min(...indexes), last: Math.max(...indexes) });
  }, []);
  const toggle = useCallback((key: string) => {
    setOpened((keys) => new Set(keys.has(key) ? [...keys].filter((other) => other !== key) : [...keys, key]));
  }, []);
  const renderItem = useCallback(
    ({ item, index }: { item: TimelineRow; index: number }) => (
      <TimelineItem
        row={item}
        isFirst={(rows[index - 1]?.kind ?? 'day') === 'day'}
        isLast={(rows[index + 1]?.kind ?? 'day') === 'day'}
        onToggle={toggle}
      />
    ),
    [rows, toggle],
  );

  const showAll = { label: t('events.timeline.showAll'), onPress: () => onFilter({ ...filter, type: undefined }) };
  return (
    <ListScreen
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      onViewableItemsChanged={watch}
      header={pending + red > 0 && <UnsentNotice batchId={book.batch.id} />}
      ListEmptyComponent={
        rest === 'none' ? <Empty icon="time-outline" title={t('events.timeline.none')} action={showAll} /> : null
      }
      ListFooterComponent={<TimelineEnd book={book} filter={filter} timeline={timeline} />}
    />
  );
}

export function TimelineTab({ book }: { book: SharedBook }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TimelineFilter>({ deleted: false });
  const types = EVENT_TYPES.map((value) => ({ value, label: t(`common.eventType.${value}`) }));
  return (
    <>
      <View className="w-full max-w-3xl self-center px-4 pt-3">
        <Pills
          label={t('events.timeline.filter')}
          options={[{ value: 'all' as const, label: t('common.all') }, ...types]}
          value={filter.type ?? 'all'}
          onChange={(type) => setFilter({ ...filter, type: type === 'all' ? undefined : type })}
        />
        <DeletedSwitch isOn={filter.deleted} onPress={() => setFilter({ ...filter, deleted: !filter.deleted })} />
      </View>
      <TimelineList key={`${filter.type} ${filter.deleted}`} book={book} filter={filter} onFilter={setFilter} />
    </>
  );
}
