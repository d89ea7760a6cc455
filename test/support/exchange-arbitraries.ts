import fc from 'fast-check';

import { PRAYER_TIME_NAMES } from '../../src/domain/prayer';

const TEXT_UNITS = ['a', 'n', ' ', ',', ';', ':', '\\', '"', '\n', 'ع', 'ّ', '🌙', '👨‍👩‍👧'];
const YEAR_RANGES = { gregorian: [2025, 2028], hijri: [1446, 1450] };

const generateInteger = (min, max) => fc.integer({ min, max });
const generateText = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...TEXT_UNITS), maxLength, size: 'max' });

const weekday = generateInteger(0, 6);
const durationMinutes = generateInteger(0, 3000);
const recordFields = {
  id: fc.uuid(),
  title: generateText(15).map((text) => `T${text}T`),
  createdAt: generateInteger(1.7e12, 1.8e12),
  updatedAt: generateInteger(1.7e12, 1.8e12),
};

const time = fc.oneof(
  fc.record({ kind: fc.constant('allDay'), dayCount: generateInteger(1, 4) }),
  fc.record({
    kind: fc.constant('fixed'),
    startMinuteOfDay: generateInteger(0, 1439),
    durationMinutes,
  }),
  fc.record({
    kind: fc.constant('prayer'),
    prayer: fc.constantFrom(...PRAYER_TIME_NAMES),
    offsetMinutes: generateInteger(-180, 180),
    durationMinutes,
  }),
);

function generateEvent(calendar) {
  const date = fc.record({
    year: generateInteger(...YEAR_RANGES[calendar]),
    month: generateInteger(1, 12),
    day: generateInteger(1, calendar === 'hijri' ? 30 : 31),
  });
  const limits = { interval: generateInteger(1, 3), until: fc.option(date, { freq: 2 }) };
  const weekly = fc.record({
    ...limits,
    frequency: fc.constant('weekly'),
    weekdays: fc.uniqueArray(weekday, { minLength: 1, maxLength: 4 }),
    firstWeekday: weekday,
  });
  return fc.record({
    ...recordFields,
    notes: generateText(120).map((text) => text && `N${text}`),
    calendar: fc.constant(calendar),
    start: date,
    time,
    recurrence: fc.oneof(
      fc.constant(null),
      ...['daily', 'monthlyByDay', 'yearly'].map((frequency) =>
        fc.record({ ...limits, frequency: fc.constant(frequency) }),
      ),
      fc.record({
        ...limits,
        frequency: fc.constant('monthlyByWeekday'),
        ordinal: fc.constantFrom(1, 2, 3, 4, -1),
        weekday,
      }),
      ...(calendar === 'gregorian' ? [weekly] : []),
    ),
    exceptions: fc.uniqueArray(date, { selector: JSON.stringify }),
    reminderMinutes: fc.uniqueArray(generateInteger(0, 40_320), { maxLength: 3 }),
  });
}

export const eventArbitrary = fc.oneof(generateEvent('gregorian'), generateEvent('hijri'));

export const taskArbitrary = fc.record({
  ...recordFields,
  dueDate: fc.constantFrom(null, '2027-01-18', '2028-02-29'),
  isDone: fc.boolean(),
});
