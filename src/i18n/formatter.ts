import type { I18n } from '@lingui/core';

import { type CalendarSystem, getOtherCalendar } from '../domain/calendar';
import type { DigitSet, Language } from '../domain/text';
import type { IsoDate } from '../domain/time';
import type { Settings } from '../storage';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';
import { createTimeFormatter, type TimeFormatter } from './time-formatter';

/** Formats every number, time and date that the user sees. */
export interface Formatter extends NumberFormatter, TimeFormatter, DateFormatter {
  language: Language;
  /** Joins independent details on one line. */
  joinDetails: (details: string[]) => string;
  /** Returns "10 Sha’ban · 18 January". */
  formatBothDates: (date: IsoDate, firstCalendar: CalendarSystem) => string;
}

interface FormatSettings extends Pick<Settings, 'language' | 'digits' | 'timeFormat'> {
  prayer: Pick<Settings['prayer'], 'hijriAdjustmentDays'>;
}

const DEFAULT_DIGIT_SETS: Record<Language, DigitSet> = { ar: 'arabic', en: 'latin' };
// A middle dot looks like the Arabic-Indic zero. In English, a left-to-right mark keeps two
// Arabic-Indic numbers around the comma in order.
const DETAIL_SEPARATORS: Record<Language, Record<DigitSet, string>> = {
  ar: { arabic: '، ', latin: '، ' },
  en: { arabic: ',\u200E ', latin: ' · ' },
};

export function createFormatter(
  i18n: I18n,
  { language, digits, timeFormat, prayer }: FormatSettings,
): Formatter {
  const digitSet = digits === 'automatic' ? DEFAULT_DIGIT_SETS[language] : digits;
  const numberFormatter = createNumberFormatter(digitSet);
  const dateFormatter = createDateFormatter(i18n, numberFormatter, prayer.hijriAdjustmentDays);
  const joinDetails = (details: string[]): string =>
    details.join(DETAIL_SEPARATORS[language][digitSet]);
  return {
    ...numberFormatter,
    ...createTimeFormatter(i18n, numberFormatter, timeFormat),
    ...dateFormatter,
    language,
    joinDetails,
    formatBothDates: (date, firstCalendar) =>
      joinDetails(
        [firstCalendar, getOtherCalendar(firstCalendar)].map((calendar) =>
          dateFormatter.formatDate(date, calendar),
        ),
      ),
  };
}
