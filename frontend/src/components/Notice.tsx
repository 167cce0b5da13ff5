import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface WayOut {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: WayOut;
  children?: ReactNode;
}

/** A tinted block with a left edge. One in the error tone is announced. */
export function Notice({ tone = 'info', icon, title, text, action, children }: NoticeProps): ReactElement {
  const look = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-lg border-l-4 p-3 ${look.tint} ${look.edge}`}
    >
      <Icon name={icon ?? look.symbol} color={look.icon} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="strong" className="leading-5">
            {title}
          </Text>
        ) : null}
        {text ? <Text variant="small">{text}</Text> : null}
        {children}
        {action && <Button {...action} kind="outline" size="small" className="mt-1 self-start" />}
      </View>
    </View>
  );
}

export function Badge({ label, tone = 'green', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${TONES[tone].tint}`}>
      {icon && <Icon name={icon} size={14} color={TONES[tone].icon} />}
      <Text variant="tag" tone={tone === 'green' || tone === 'error' ? tone : 'ink'} className="shrink">
        {label}
      </Text>
    </View>
  );
}
