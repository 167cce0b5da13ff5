import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  primary: { box: 'bg-deep', text: 'white', icon: 'white' },
  outline: { box: 'border border-green bg-white', text: 'green', icon: 'deep' },
  plain: { box: '', text: 'green', icon: 'deep' },
  danger: { box: 'bg-error', text: 'white', icon: 'white' },
  dangerOutline: { box: 'border border-error bg-white', text: 'error', icon: 'error' },
} as const;

const SIZES = { small: 'min-h-11 px-3', medium: 'min-h-12 px-4', large: 'min-h-14 px-4' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** For a screen reader, where the label alone does not tell buttons apart. */
  spoken?: string;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'primary', size = 'medium', icon, spoken, busy, disabled, className = '' } = props;
  const look = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-lg py-2 active:opacity-70 ${SIZES[size]} ${look.box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.icon]} />
      ) : (
        icon && <Icon name={icon} color={look.icon} />
      )}
      <Text variant={size === 'small' ? 'label' : 'strong'} tone={look.text} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  className?: string;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'deep',
  className = '',
  children,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-lg active:opacity-60 ${className}`}
    >
      <Icon name={icon} size={24} color={color} />
      {children}
    </Pressable>
  );
}

/** A button on the green band. */
export function HeaderButton(props: Omit<IconButtonProps, 'color' | 'className'>): ReactElement {
  return <IconButton {...props} color="white" className="bg-white/20" />;
}
