import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefusalText } from '@/hooks/useRefusalText';
import type { Failure } from '@/services/http';
import { Button } from '../Button';
import { Notice, type WayOut } from '../Notice';
import { Text } from '../Text';
import { useFocusInView } from './useFocusInView';
import { useLeaving } from './useLeaving';
import type { SchemaForm } from './useSchemaForm';
import { SubmitContext, useSubmit, type Save } from './useSubmit';

interface FormScreenProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  save: Save<Values>;
  saveLabel?: string;
  /** For a form whose save puts something else in its place. */
  staysOpen?: boolean;
  /** The button on a refusal. */
  wayOut?(failure: Failure): WayOut | undefined;
  /** Stays in view over Save, until there is a refusal to show. */
  result?: ReactNode;
  children: ReactNode;
}

/** Scrolling fields over a Save that stays above the keyboard. It asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactElement {
  const { form, save, saveLabel, staysOpen, wayOut, result, children } = props;
  const { t } = useTranslation();
  const refusalText = useRefusalText();
  const { bottom } = useSafeAreaInsets();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { submit, isBusy, failure } = useSubmit(form, useLeaving(save, { isDirty, staysOpen }));
  const focusInView = useFocusInView();
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);

  return (
    <FormProvider {...form}>
      <View ref={frame} onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))} className="flex-1">
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - bottom} className="flex-1">
          <ScrollView {...focusInView} keyboardShouldPersistTaps="handled">
            <View className="w-full max-w-3xl gap-4 self-center p-4">
              <SubmitContext.Provider value={submit}>{children}</SubmitContext.Provider>
            </View>
          </ScrollView>
          <View className="border-t border-line bg-white" style={{ paddingBottom: bottom }}>
            <View className="w-full max-w-3xl gap-2 self-center px-4 py-3">
              {failure ? <Notice tone="error" text={refusalText(failure)} action={wayOut?.(failure)} /> : result}
              {Object.keys(errors).length > 0 && (
                <Text variant="small" tone="error">
                  {t('common.checkFields')}
                </Text>
              )}
              <Button size="large" label={saveLabel ?? t('common.save')} busy={isBusy} onPress={submit} />
            </View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </FormProvider>
  );
}
