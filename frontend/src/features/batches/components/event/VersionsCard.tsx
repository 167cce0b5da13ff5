import type { ShownEvent } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Card, Icon, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useEventFacts } from '../../hooks/useEventFacts';
import type { EventRecord } from '../../hooks/useEventRecord';
import { useEventWords } from '../../hooks/useEventWords';

interface VersionsCardProps {
  record: EventRecord;
  shownId: string;
  onShow(id: string): void;
}

/** Each version, newest first, with who made it, why, and what it changed. */
export function VersionsCard({ record, shownId, onShow }: VersionsCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords();
  const { versions, codes, nameOf, error } = record;
  const factsOf = useEventFacts(codes);

  const valuesOf = (event: ShownEvent): Map<string, string> =>
    new Map(factsOf(event).map(({ label, value }) => [label, value]));
  const changes = (before: ShownEvent, after: ShownEvent): string[] => {
    const [was, now] = [valuesOf(before), valuesOf(after)];
    return [...new Set([...now.keys(), ...was.keys()])]
      .filter((label) => was.get(label) !== now.get(label))
      .map((label) => t('events.event.change', { label, was: was.get(label) ?? '—', now: now.get(label) ?? '—' }));
  };

  const rows = versions.map((version, n) => {
    const { id, replaces, reason, user_id, entered_at } = version;
    const before = versions[n - 1];
    const told = before ? changes(before, version) : [words.sentence(version, { codes })];
    return (
      <Pressable
        key={id}
        role="button"
        onPress={() => onShow(id)}
        className="flex-row items-center gap-3 border-t border-divider px-4 py-3 active:bg-tint"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{t(replaces ? 'events.event.correction' : 'events.event.first')}</Text>
          {[...told, ...(reason ? [t('events.event.because', { reason })] : [])].map((line) => (
            <Text key={line} variant="small">
              {line}
            </Text>
          ))}
          <Text variant="caption" tone="muted">
            {`${nameOf(user_id)}\n${format.moment(entered_at)}`}
          </Text>
        </View>
        {id === shownId ? <Badge label={t('events.event.shown')} /> : <Icon name="chevron-forward" color="muted" />}
      </Pressable>
    );
  });

  return (
    <Card flush title={t('events.event.versions')}>
      {rows.reverse()}
      {versions[0]?.replaces && error ? (
        <Text variant="small" tone="muted" className="border-t border-divider px-4 py-3">
          {t('events.event.versionsNeedSignal')}
        </Text>
      ) : null}
    </Card>
  );
}
