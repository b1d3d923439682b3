// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { i18n } from '@lingui/core';
import { messages } from './catalogs/en';

/** Call before any message is read. */
export function activateLanguage(): void {
  i18n.loadAndActivate({ locale: 'en', messages });
}
