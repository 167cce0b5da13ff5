import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '@/components';
import { LANGUAGES, type Language } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChosen } from '../store/sessionSlice';

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value: value as Language, label }));

export function LanguagePills(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector((state) => state.session.language);
  return (
    <Pills
      wrap
      label={t('accounts.language')}
      options={OPTIONS}
      value={language}
      onChange={(chosen) => dispatch(languageChosen(chosen))}
    />
  );
}
