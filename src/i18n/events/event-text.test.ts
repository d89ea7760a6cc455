import { setupI18n } from '@lingui/core';

import { buildEvent, QURAN_CIRCLE } from '../../../dev/scenarios/sample-events';
import { buildContext, buildFixedTime, buildSeries } from '../../../test/support/events';
import { findNearestOccurrence } from '../../domain/events';
import { activateLanguage, createFormatter } from '..';
import { describeLeadTime, describeOccurrenceTime, describeRecurrence } from '.';

function createLocalization(language = 'en') {
  const i18n = setupI18n();
  activateLanguage(i18n, language);
  const settings = {
    language,
    digits: 'automatic',
    timeFormat: '12h',
    prayer: { hijriAdjustmentDays: 0 },
  };
  return [i18n, createFormatter(i18n, settings)];
}

function describeEventTime(event, date) {
  const occurrence = findNearestOccurrence(event, '2027-01-18', buildContext());
  const options = { calendar: 'gregorian', date };
  return describeOccurrenceTime(...createLocalization(), occurrence, options).replaceAll(
    '\u00A0',
    ' ',
  );
}

it.each([
  ['10:00', 0, '2027-01-18', '10:00 AM'],
  ['11:00', 120, '2027-01-18', '11:00 AM – 1:00 PM'],
  ['22:00', 1380, '2027-01-18', '10:00 PM – 9:00 PM'],
  ['22:00', 180, '2027-01-19', 'Until 1:00 AM'],
  ['10:00', 2940, '2027-01-18', '10:00 AM until 20 January, 11:00 AM'],
  ['10:00', 2940, '2027-01-19', 'Until 20 January, 11:00 AM'],
])(
  'describes %s for %i minutes under %s as "%s"',
  (clockTime, durationMinutes, date, expectedText) => {
    const event = buildEvent({ time: buildFixedTime(clockTime, durationMinutes) });

    expect(describeEventTime(event, date)).toBe(expectedText);
  },
);

it('names Friday’s Dhuhr as Jumu’ah', () => {
  const time = { ...QURAN_CIRCLE.time, prayer: 'dhuhr', offsetMinutes: -60 };
  const event = buildEvent({ start: { year: 2027, month: 1, day: 22 }, time });

  expect(describeEventTime(event)).toMatch(/^1 hour before Jumu’ah · 11:/);
});

it.each([
  [
    'en',
    'Every 2 weeks · Sat, Sun, Mon',
    { frequency: 'weekly', weekdays: [1, 0, 6], firstWeekday: 6, interval: 2 },
  ],
  ['en', 'Every 3 months · Day 18 of the month', { frequency: 'monthlyByDay', interval: 3 }],
  ['en', 'Every year · 18 January', { frequency: 'yearly' }],
  ['ar', 'كل يومين', { frequency: 'daily', interval: 2 }],
  ['ar', 'يوم الجمعة الأخير من الشهر', { frequency: 'monthlyByWeekday', ordinal: -1, weekday: 5 }],
])('describes a recurrence in "%s" as "%s"', (language, expectedText, recurrence) => {
  const event = buildSeries('2027-01-18', recurrence);

  expect(describeRecurrence(...createLocalization(language), event)).toBe(expectedText);
});

it.each([
  [1500, '25 hours before'],
  [2880, '2 days before'],
  [20_160, '2 weeks before'],
])('describes a lead time of %i minutes as "%s"', (minutesBefore, expectedText) => {
  expect(describeLeadTime(...createLocalization(), minutesBefore, false)).toBe(expectedText);
});
