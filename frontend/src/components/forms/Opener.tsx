import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { inputBox } from './Field';

interface OpenerProps {
  label: string;
  text?: string | null;
  icon: IconName;
  error?: string;
  onPress(): void;
}

/** Looks like an input, and opens the sheet in which its value is chosen. */
export function Opener({ label, text, icon, error, onPress }: OpenerProps): ReactElement {
  const { t } = useTranslation();
  const shown = text || t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      className={`flex-row items-center gap-2 px-3 py-2 active:bg-tint ${inputBox(error)}`}
    >
      <Text tone={text ? 'ink' : 'muted'} className="flex-1">
        {shown}
      </Text>
      <Icon name={icon} color="muted" />
    </Pressable>
  );
}
