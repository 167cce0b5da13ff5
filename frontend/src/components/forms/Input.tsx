import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { inputBox } from './Field';

export interface InputProps extends TextInputProps {
  label: string;
  error?: string;
  icon?: IconName;
  /** Shown inside the box, behind the text. */
  unit?: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare text box, also for use outside a form. */
export function Input({ label, error, icon, unit, accessory, onBlur, ...rest }: InputProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View className={`flex-row items-center gap-2 pl-3 ${accessory ? '' : 'pr-3'} ${inputBox(error, isFocused)}`}>
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className="min-h-12 w-0 flex-1 py-3 font-regular text-[1rem] text-ink web:outline-none"
        {...rest}
      />
      {unit ? (
        <Text variant="small" tone="muted">
          {unit}
        </Text>
      ) : null}
      {accessory}
    </View>
  );
}
