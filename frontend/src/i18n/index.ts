import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as accounts from './locales/accounts';
import * as batches from './locales/batches';
import * as common from './locales/common';
import * as entry from './locales/entry';
import * as events from './locales/events';
import * as farms from './locales/farms';
import * as feed from './locales/feed';
import * as lineage from './locales/lineage';
import * as notifications from './locales/notifications';
import * as plant from './locales/plant';
import * as refusals from './locales/refusals';
import * as reports from './locales/reports';
import * as screens from './locales/screens';
import * as sync from './locales/sync';
import * as trace from './locales/trace';
import * as users from './locales/users';
import * as water from './locales/water';

const AREAS = {
  common,
  refusals,
  screens,
  accounts,
  farms,
  sync,
  batches,
  events,
  entry,
  lineage,
  feed,
  water,
  notifications,
  users,
  reports,
  plant,
  trace,
};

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

// The built-in format takes a sentence's other values for Intl options, and fails on one named `unit`.
i18next.services.formatter?.addCached('number', (language) => new Intl.NumberFormat(language).format);

export { i18next };
