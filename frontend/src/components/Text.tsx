import type { ReactElement } from 'react';
import { Text as NativeText, View, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-bold text-[32px] leading-10',
  title: 'font-bold text-2xl',
  heading: 'font-bold text-xl',
  section: 'font-bold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-medium text-sm',
  small: 'font-regular text-sm',
  tag: 'font-semibold text-xs',
  caption: 'font-regular text-xs',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  green: 'text-deep',
  white: 'text-white',
  error: 'text-error-ink',
};

export type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'ink', className = '', ...rest }: Props): ReactElement {
  return <NativeText {...rest} className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} />;
}

/** Heads a card, or a part of a screen or form. */
export function Heading({ children, className }: { children: string; className?: string }): ReactElement {
  return (
    <Text variant="section" role="heading" aria-level={2} className={className}>
      {children}
    </Text>
  );
}

/** The text of a row: a name over a muted line. It takes the room that the row has left. */
export function RowText({
  name,
  detail,
  variant = 'strong',
}: {
  name: string;
  detail?: string;
  variant?: 'strong' | 'section';
}): ReactElement {
  return (
    <View className="flex-1">
      <Text variant={variant}>{name}</Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
