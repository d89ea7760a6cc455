// Hermes has neither Intl.Locale nor Intl.PluralRules, which Lingui's plurals need.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import type { I18n, Messages } from '@lingui/core';

import type { Language } from '../domain/text';
import { messages as alertsArabic } from './catalogs/alerts/ar.po';
import { messages as alertsEnglish } from './catalogs/alerts/en.po';
import { messages as arabicMessages } from './catalogs/ar.po';
import { messages as backupArabic } from './catalogs/backup/ar.po';
import { messages as backupEnglish } from './catalogs/backup/en.po';
import { messages as englishMessages } from './catalogs/en.po';
import { messages as eventsArabic } from './catalogs/events/ar.po';
import { messages as eventsEnglish } from './catalogs/events/en.po';
import { messages as footballArabic } from './catalogs/football/ar.po';
import { messages as footballEnglish } from './catalogs/football/en.po';
import { messages as premiumArabic } from './catalogs/premium/ar.po';
import { messages as premiumEnglish } from './catalogs/premium/en.po';
import { messages as qiblaArabic } from './catalogs/qibla/ar.po';
import { messages as qiblaEnglish } from './catalogs/qibla/en.po';
import { messages as quranArabic } from './catalogs/quran/ar.po';
import { messages as quranEnglish } from './catalogs/quran/en.po';
import { messages as wallpaperArabic } from './catalogs/wallpaper/ar.po';
import { messages as wallpaperEnglish } from './catalogs/wallpaper/en.po';

const MESSAGES: Record<Language, Messages> = {
  ar: {
    ...alertsArabic,
    ...eventsArabic,
    ...qiblaArabic,
    ...quranArabic,
    ...footballArabic,
    ...premiumArabic,
    ...wallpaperArabic,
    ...backupArabic,
    ...arabicMessages,
  },
  en: {
    ...alertsEnglish,
    ...eventsEnglish,
    ...qiblaEnglish,
    ...quranEnglish,
    ...footballEnglish,
    ...premiumEnglish,
    ...wallpaperEnglish,
    ...backupEnglish,
    ...englishMessages,
  },
};

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export function activateLanguage(i18n: I18n, language: Language): void {
  i18n.loadAndActivate({ locale: language, messages: MESSAGES[language] });
}
