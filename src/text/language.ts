// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { i18n, type Messages } from '@lingui/core';
import { messages as germanMessages } from './catalogs/de';
import { messages as englishMessages } from './catalogs/en';
import { messages as spanishMessages } from './catalogs/es';
import { messages as frenchMessages } from './catalogs/fr';

export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/* eslint-disable lingui/no-unlocalized-strings -- Endonyms, which are the same in every locale. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};
/* eslint-enable lingui/no-unlocalized-strings */

/** Metro's inline requires evaluate a catalog only when its function is called. */
const CATALOG_LOADERS: Record<Language, () => Messages> = {
  en: () => englishMessages,
  es: () => spanishMessages,
  fr: () => frenchMessages,
  de: () => germanMessages,
};

export function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Call before any message is read. */
export function activateLanguage(language: Language): void {
  i18n.loadAndActivate({ locale: language, messages: CATALOG_LOADERS[language]() });
}
