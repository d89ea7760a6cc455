import { setupI18n } from '@lingui/core';

import { activateLanguage } from './activate-language';
import { createFormatter } from './formatter';

function buildFormatter(language, changes = {}) {
  const i18n = setupI18n();
  activateLanguage(i18n, language);
  return createFormatter(i18n, {
    language,
    digits: 'automatic',
    timeFormat: '12h',
    prayer: { hijriAdjustmentDays: 0 },
    ...changes,
  });
}

it.each([
  ['en', {}, 5, '12:05\u00A0AM'],
  ['en', {}, 720, '12:00\u00A0PM'],
  ['en', { timeFormat: '24h' }, 317, '05:17'],
  ['ar', {}, 1048, '٥:٢٨\u00A0م'],
  ['ar', { digits: 'latin' }, 1048, '5:28\u00A0م'],
])('formats, in %s with %p, minute %i as %s', (language, changes, minuteOfDay, expectedText) => {
  expect(buildFormatter(language, changes).formatMinuteOfDay(minuteOfDay)).toBe(expectedText);
});

it.each([
  ['en', 'gregorian', '8 February 2027'],
  ['en', 'hijri', '1 Ramadan 1448'],
  ['ar', 'gregorian', '٨ فبراير ٢٠٢٧'],
  ['ar', 'hijri', '١ رمضان ١٤٤٨'],
])('formats, in %s, a %s date as %s', (language, calendar, expectedText) => {
  expect(buildFormatter(language).formatDate('2027-02-08', calendar, { includesYear: true })).toBe(
    expectedText,
  );
});

it.each([
  [1, 'دقيقة'],
  [2, 'دقيقتين'],
  [10, '١٠ دقائق'],
  [11, '١١ دقيقة'],
  [120, 'ساعتين'],
  [185, '٣ ساعات و٥ دقائق'],
])('formats %i minutes in Arabic as %s', (minutes, expectedText) => {
  expect(buildFormatter('ar').formatDuration(minutes)).toBe(expectedText);
});

it('uses the Arabic decimal separator with Arabic-Indic digits', () => {
  expect(buildFormatter('ar').formatNumber(18.5, 1)).toBe('١٨٫٥');
});

it('puts no middle dot beside Arabic-Indic digits in English', () => {
  expect(buildFormatter('en', { digits: 'arabic' }).formatBothDates('2027-01-18', 'hijri')).toBe(
    '١٠ Sha’ban,\u200E ١٨ January',
  );
});

it.each([
  ['2027-01-03', '3 – 8 January 2027'],
  ['2026-12-10', '10 December 2026 – 8 January 2027'],
])('formats the range from %s to 2027-01-08 as %s', (firstDate, expectedText) => {
  const { formatDateRange } = buildFormatter('en');

  expect(formatDateRange(firstDate, '2027-01-08', 'gregorian', { includesYear: true })).toBe(
    expectedText,
  );
});
