import { foldText } from '@aquafarm/domain';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { Pills } from '../Pills';
import { Field, useField, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { SubmitContext } from './useSubmit';

const MOST_SUGGESTIONS = 8;

type Props = FieldProps &
  Omit<InputProps, 'label'> & {
    /** Offered under the box, narrowed by what is typed. */
    suggestions?: string[];
  };

export function TextField({ name, label, hint, optional, suggestions = [], ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ value, onChange, onBlur, ref }, error] = useField(name);
  const text: string = value ?? '';
  const offered = suggestions.filter((word) => foldText(word).includes(foldText(text)) && word !== text);
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <Input ref={ref} label={label} error={error} value={text} onChangeText={onChange} onBlur={onBlur} {...input} />
      {offered.length > 0 && (
        <Pills
          label={t('common.suggestions')}
          options={offered.slice(0, MOST_SUGGESTIONS).map((word) => ({ value: word, label: word }))}
          value={null}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

export function EmailField(props: FieldProps): ReactElement {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} autoComplete="email" {...props} />;
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const submit = useContext(SubmitContext);
  return (
    <TextField
      onSubmitEditing={submit}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isShown ? 'common.hideTyped' : 'common.showTyped')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
