import { readTypedNumber } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../Button';
import { Text } from '../Text';
import { Field, useField, type FieldProps } from './Field';
import { Input } from './Input';

interface Props extends FieldProps {
  /** A count is whole, so "1,250" can only be a thousand and more. As a measure it could be either. */
  meaning: 'count' | 'measure';
  unit?: string;
  /** The keypad needs a minus sign. */
  signed?: boolean;
  autoFocus?: boolean;
  placeholder?: string;
}

/** The form gets a number, null for an empty box, or NaN until the text can be read in just one way. */
export function NumberField({ name, label, hint, optional, meaning, signed, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ value = null, onChange, onBlur, ref }, error] = useField(name);
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);

  // A value that the form set itself takes the place of what was typed.
  const text = typed && Object.is(typed.value, value) ? typed.text : format.typed(value);
  const reading = Number.isNaN(value) ? readTypedNumber(text, meaning) : null;
  const meanings = reading?.kind === 'ambiguous' ? [reading.asDecimal, reading.asThousands] : null;

  const type = (newText: string): void => {
    const read = readTypedNumber(newText, meaning);
    const number = read.kind === 'number' ? read.value : read.kind === 'empty' ? null : NaN;
    setTyped({ text: newText, value: number });
    onChange(number);
  };

  return (
    <Field label={label} hint={hint} optional={optional} error={meanings ? undefined : error}>
      <Input
        ref={ref}
        label={label}
        error={error}
        value={text}
        onChangeText={type}
        onBlur={onBlur}
        selectTextOnFocus
        maxLength={24}
        keyboardType={signed ? 'numbers-and-punctuation' : meaning === 'count' ? 'number-pad' : 'decimal-pad'}
        {...input}
      />
      {meanings && (
        <View className="gap-2 rounded-lg bg-warning-tint p-2">
          <Text role="alert" variant="label">
            {t('common.whichNumber')}
          </Text>
          {meanings.map((number) => (
            <Button
              key={number}
              kind="outline"
              size="small"
              label={t(Math.abs(number) < 1000 ? 'common.asDecimal' : 'common.asWhole', {
                number: `${format.typed(number)} ${input.unit ?? ''}`.trim(),
              })}
              onPress={() => onChange(number)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
