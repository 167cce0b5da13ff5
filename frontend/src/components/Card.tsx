import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconTile, type IconName } from './Icon';
import { Heading, RowText, Text } from './Text';
import { TONES, type Tone } from './tones';

interface CardProps {
  title?: string;
  /** Stands at the right of the title. */
  action?: ReactNode;
  /** A coloured left edge, for what is unread, pending or refused. */
  edge?: Tone;
  /** No padding and no gaps, for rows that run from side to side. */
  flush?: boolean;
  children?: ReactNode;
}

export function Card({ title, action, edge, flush, children }: CardProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-2xl border border-line bg-white ${flush ? '' : 'gap-3 p-4'} ${edge ? `border-l-4 ${TONES[edge].edge}` : ''}`}
    >
      {title && (
        <View className={`flex-row items-center gap-2 ${flush ? 'px-4 pb-2 pt-4' : ''}`}>
          <Heading className="flex-1">{title}</Heading>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

export interface Figure {
  value: string;
  label: string;
  /** A remark under the label. */
  hint?: string;
}

/** Tiles, two to a row. Put them in a Card. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map(({ value, label, hint }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow basis-2/5 rounded-lg bg-page p-3 web:min-w-min"
        >
          <Text variant="heading" tone="green" adjustsFontSizeToFit numberOfLines={1}>
            {value}
          </Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

/** A label at the left and its value at the right. */
export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row items-baseline justify-between gap-4"
    >
      <Text variant={strong ? 'strong' : 'small'} tone={strong ? 'ink' : 'muted'} className="max-w-[60%]">
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'label'} className="min-w-0 flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

interface ListCardProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  edge?: Tone;
  badges?: ReactNode;
  columns?: Figure[];
  onPress?(): void;
  /** Buttons. They stand below what is tapped, since one button cannot hold another. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ListCard(props: ListCardProps): ReactElement {
  const { title, subtitle, icon, tone, edge, badges, columns, onPress, footer, children } = props;
  const body = (
    <>
      <View className="flex-row items-center gap-3">
        <RowText variant="section" name={title} detail={subtitle} />
        <IconTile name={icon} tone={tone} />
      </View>
      {badges ? <View className="flex-row flex-wrap gap-2">{badges}</View> : null}
      {columns && (
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
          {columns.map(({ value, label }) => (
            <View key={label}>
              <Text variant="strong">{value}</Text>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </>
  );
  return (
    <Card flush edge={edge}>
      {onPress ? (
        // A screen reader reads all of the card's text as its label.
        <Pressable role="button" onPress={() => onPress()} className="gap-3 p-4 active:bg-tint">
          {body}
        </Pressable>
      ) : (
        <View className="gap-3 p-4">{body}</View>
      )}
      {footer ? <View className="flex-row flex-wrap gap-2 border-t border-divider px-2 py-1">{footer}</View> : null}
    </Card>
  );
}
