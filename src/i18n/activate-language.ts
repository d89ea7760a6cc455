// Hermes has neither Intl.Locale nor Intl.PluralRules, which Lingui's plurals need.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import type { I18n, Messages } from '@lingui/core';

import type { Language } from '../domain/text';
import { messages as arabicMessages } from './catalogs/ar.po';
import { messages as englishMessages } from './catalogs/en.po';

const MESSAGES: Record<Language, Messages> = { ar: arabicMessages, en: englishMessages };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export function activateLanguage(i18n: I18n, language: Language): void {
  i18n.loadAndActivate({ locale: language, messages: MESSAGES[language] });
}
