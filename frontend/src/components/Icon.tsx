import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { TONES, type Tone } from './tones';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration. Its meaning belongs in the text or label beside it. */
export function Icon({
  name,
  size = 20,
  color = 'green',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconTile({
  name,
  tone = 'green',
  round,
}: {
  name: IconName;
  tone?: Tone;
  round?: boolean;
}): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center ${round ? 'rounded-full' : 'rounded-lg'} ${TONES[tone].tint}`}
    >
      <Icon name={name} color={TONES[tone].icon} />
    </View>
  );
}
