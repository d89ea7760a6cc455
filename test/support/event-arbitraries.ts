import fc from 'fast-check';

import { convertToEvent, createEmptyDraft } from '../../src/domain/events';
import { PRAYER_TIME_NAMES } from '../../src/domain/prayer';
import { addDays, WEEKDAYS } from '../../src/domain/time';

const weekdayArbitrary = fc.constantFrom(...WEEKDAYS);

const patternArbitrary = fc.oneof(
  ...['daily', 'monthlyByDay', 'yearly'].map((frequency) => fc.constant({ frequency })),
  fc.record({
    frequency: fc.constant('weekly'),
    weekdays: fc.shuffledSubarray([...WEEKDAYS], { minLength: 1 }),
    firstWeekday: weekdayArbitrary,
  }),
  fc.record({
    frequency: fc.constant('monthlyByWeekday'),
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
    weekday: weekdayArbitrary,
  }),
);

// Multiples of 30 minutes make adjacent and equal times frequent.
const createMinuteArbitrary = (max) => fc.nat(max / 30).map((index) => index * 30);
const durationArbitrary = fc.oneof(createMinuteArbitrary(360), createMinuteArbitrary(4 * 1440));

const timeArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('allDay'), dayCount: fc.integer({ min: 1, max: 9 }) }),
  fc.record({
    kind: fc.constant('fixed'),
    startMinuteOfDay: createMinuteArbitrary(1410),
    durationMinutes: durationArbitrary,
  }),
  fc.record({
    kind: fc.constant('prayer'),
    prayer: fc.constantFrom(...PRAYER_TIME_NAMES),
    offsetMinutes: fc.integer({ min: -180, max: 180 }),
    durationMinutes: durationArbitrary,
  }),
);

/** Dates from `firstDate` to `dayCount` days later, evenly distributed. */
export function createDateArbitrary(firstDate, dayCount) {
  return fc.noBias(fc.nat(dayCount)).map((dayOffset) => addDays(firstDate, dayOffset));
}

export function createSeriesDraftArbitrary(dateArbitrary) {
  return fc
    .record({
      date: dateArbitrary,
      calendar: fc.constantFrom('hijri', 'gregorian'),
      pattern: patternArbitrary,
      interval: fc.integer({ min: 1, max: 5 }),
      untilDayOffset: fc.option(fc.integer({ min: 40, max: 5000 }), { freq: 2 }),
    })
    .map(({ date, calendar, untilDayOffset, ...fields }) => ({
      ...createEmptyDraft(date, calendar, null),
      ...fields,
      title: 'Series',
      untilDate: untilDayOffset && addDays(date, untilDayOffset),
    }));
}

/** Single events and series of every time kind. */
export function createEventArbitrary(dateArbitrary) {
  return fc
    .tuple(createSeriesDraftArbitrary(dateArbitrary), fc.uuid(), timeArbitrary, fc.nat(3))
    .map(([draft, id, time, variantIndex]) => {
      const pattern = variantIndex === 0 ? null : draft.pattern;
      return {
        ...convertToEvent({ ...draft, pattern }, { id, createdAt: 0, updatedAt: 0 }, 0),
        time,
      };
    });
}
