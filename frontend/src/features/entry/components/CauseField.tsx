import { USUAL_CAUSES } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills, type Option } from '@/components';
import { Field, TextField, useField } from '@/components/forms';

const OTHER = 'other';
export const DEFAULT_CAUSE = 'unknown';

export function useCauseOptions(): Option[] {
  const { t } = useTranslation();
  return USUAL_CAUSES.map((value) => ({ value, label: t(`common.cause.${value}`) }));
}

/** One of the usual causes, or any other in the user's own words. */
export function CauseField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const usual = useCauseOptions();
  const [{ value, onChange }] = useField(name);
  const [isOther, setOther] = useState(!usual.some((option) => option.value === value));
  const choose = (cause: string): void => {
    if (cause === OTHER && isOther) return;
    setOther(cause === OTHER);
    onChange(cause === OTHER ? '' : cause);
  };
  const options = [...usual, { value: OTHER, label: t('entry.deaths.other') }];
  return (
    <>
      <Field label={t('entry.deaths.cause')}>
        <Pills
          wrap
          label={t('entry.deaths.cause')}
          options={options}
          value={isOther ? OTHER : value}
          onChange={choose}
        />
      </Field>
      {isOther && <TextField name={name} label={t('entry.deaths.otherCause')} />}
    </>
  );
}
