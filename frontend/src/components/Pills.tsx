import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface PillsProps<Value extends string> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Wrap onto more lines, in place of scrolling sideways. */
  wrap?: boolean;
}

export function Pills<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: PillsProps<Value>): ReactElement {
  const pills = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${wrap ? 'flex-wrap' : ''}`}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full justify-center rounded-full border px-4 active:opacity-70 ${isChosen ? 'border-deep bg-deep' : 'border-line bg-white'}`}
          >
            <Text variant="label" tone={isChosen ? 'white' : 'ink'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
    >
      {pills}
    </ScrollView>
  );
}
