import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import type { Option } from '../Pills';
import { inputBox } from './Field';

export interface SelectProps {
  label: string;
  options: Option[];
  value: string | null | undefined;
  onChange(value: string): void;
  error?: string;
}

const STYLE = {
  minHeight: 48,
  borderWidth: 0,
  backgroundColor: 'transparent',
  color: colors.ink,
  fontFamily: fonts.regular,
  fontSize: 16,
};

/** A bare picker, also for use outside a form. */
export function Select({ label, options, value, onChange, error }: SelectProps): ReactElement {
  const { t } = useTranslation();
  const isChosen = options.some((option) => option.value === value);
  return (
    <View className={`justify-center px-2 ${inputBox(error)}`}>
      <Picker
        aria-label={label}
        selectedValue={isChosen ? (value as string) : ''}
        onValueChange={onChange}
        style={STYLE}
      >
        {!isChosen && <Picker.Item value="" label={t('common.choose')} />}
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}
