import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as common from './locales/common';
import * as refusals from './locales/refusals';

const AREAS = { common, refusals };

export const LANGUAGES = { en: 'English', fr: 'Français' } as const;
export type Language = keyof typeof LANGUAGES;

type Words = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
  }
}

export function wordsIn(language: Language): Words {
  return Object.fromEntries(Object.entries(AREAS).map(([area, words]) => [area, words[language]])) as Words;
}

export function deviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'fr' ? 'fr' : 'en';
}

void i18next.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: wordsIn('en') }, fr: { translation: wordsIn('fr') } },
  // React shows text as text. Escaping it here would show the escapes.
  interpolation: { escapeValue: false },
  initAsync: false,
});

export { i18next };
