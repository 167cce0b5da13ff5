import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, IconTile, type IconName } from './Icon';
import { RowText } from './Text';
import type { Tone } from './tones';

export interface Action {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  onPress(): void;
}

/** A row of a flush Card or of a Sheet. */
export function ActionRow({ icon, label, detail, tone, onPress, first }: Action & { first?: boolean }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      className={`min-h-[72px] flex-row items-center gap-3 px-4 py-2 active:bg-tint ${first ? '' : 'border-t border-divider'}`}
    >
      <IconTile name={icon} tone={tone} round />
      <RowText name={label} detail={detail} />
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  );
}

export function ActionRows({ actions }: { actions: Action[] }): ReactElement {
  return (
    <>
      {actions.map((action, n) => (
        <ActionRow key={`${n} ${action.label}`} first={n === 0} {...action} />
      ))}
    </>
  );
}
