import { Children, type ReactElement, type ReactNode } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useProblemText } from '@/hooks/useRefusalText';
import { Text } from '../Text';

export interface FieldProps {
  /** The value's name in the form's schema, such as `count` or `rows.0.min_g`. */
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

/** The look of an input. */
export function inputBox(error?: string, isFocused?: boolean): string {
  return `min-h-[50px] rounded-lg border bg-white ${error ? 'border-error' : isFocused ? 'border-green' : 'border-line'}`;
}

export function useField(name: string): [field: ControllerRenderProps, error?: string] {
  const { field, fieldState } = useController({ name });
  const problemText = useProblemText();
  const message = fieldState.error?.message;
  return [field, message && problemText(message)];
}

/** A label over a control, and its error or hint under it. */
export function Field(props: Omit<FieldProps, 'name'> & { error?: string; children: ReactNode }): ReactElement {
  const { label, hint, optional, error, children } = props;
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="label">{optional ? t('common.optional', { label }) : label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Past this scale of a phone's text, a label wraps and its input falls out of line with the one beside it. */
const LARGE_TEXT = 1.15;

/** Short fields side by side. */
export function Pair({ children }: { children: ReactNode }): ReactElement {
  if (useWindowDimensions().fontScale > LARGE_TEXT) return <View className="gap-4">{children}</View>;
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => child && <View className="min-w-32 flex-1">{child}</View>)}
    </View>
  );
}
