import type { I18n } from '@lingui/core';

import type { DigitSet, Language } from '../domain/text';
import type { Settings } from '../storage';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';
import { createTimeFormatter, type TimeFormatter } from './time-formatter';

/** Formats every number, time and date that the user sees. */
export interface Formatter extends NumberFormatter, TimeFormatter, DateFormatter {
  language: Language;
  /** Joins independent details on one line. */
  joinDetails: (details: string[]) => string;
}

interface FormatSettings extends Pick<Settings, 'language' | 'digits' | 'timeFormat'> {
  prayer: Pick<Settings['prayer'], 'hijriAdjustmentDays'>;
}

const DEFAULT_DIGIT_SETS: Record<Language, DigitSet> = { ar: 'arabic', en: 'latin' };
// A middle dot looks like the Arabic-Indic zero.
const DETAIL_SEPARATORS: Record<Language, string> = { ar: '، ', en: ' · ' };

export function createFormatter(
  i18n: I18n,
  { language, digits, timeFormat, prayer }: FormatSettings,
): Formatter {
  const numberFormatter = createNumberFormatter(
    digits === 'automatic' ? DEFAULT_DIGIT_SETS[language] : digits,
  );
  return {
    ...numberFormatter,
    ...createTimeFormatter(i18n, numberFormatter, timeFormat),
    ...createDateFormatter(i18n, numberFormatter, prayer.hijriAdjustmentDays),
    language,
    joinDetails: (details) => details.join(DETAIL_SEPARATORS[language]),
  };
}
