import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconTile, Text, type IconName, type Tone } from '@/components';

interface EntryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Stands at the right of the title. */
  figure?: string;
  lines: (string | false | null | undefined)[];
  badge?: ReactNode;
  onPress?(): void;
}

/** A row of a flush Card. */
export function Entry({ icon, tone, title, figure, lines, badge, onPress }: EntryProps): ReactElement {
  const box = 'flex-row items-center gap-3 border-t border-divider px-4 py-3';
  const content = (
    <>
      <IconTile name={icon} tone={tone} round />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          {figure ? <Text variant="label">{figure}</Text> : null}
        </View>
        {lines.filter(Boolean).map((line, n) => (
          <Text key={n} variant="small" tone="muted">
            {line}
          </Text>
        ))}
        {badge}
      </View>
    </>
  );
  // A screen reader reads all of the row's text as its label.
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${box} active:bg-tint`}>
      {content}
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  ) : (
    <View accessible className={box}>
      {content}
    </View>
  );
}
