import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';

import { importEvent, listStarts } from '../../../../test/support/icalendar';

// Inside the two years for which a series follows another zone's daylight saving.
const LAST_DATE = '2028-12-31';
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const timeZone = fc.constantFrom(
  'Asia/Riyadh',
  'Europe/London',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Asia/Kolkata',
);
const weekday = fc.constantFrom(...WEEKDAY_CODES);
const weekdays = fc.subarray(WEEKDAY_CODES, { minLength: 1 });
const ordinal = fc.constantFrom(1, 2, 3, 4, 5, -1, -2);
const monthDays = fc.subarray([1, 2, 15, 28, 29, 30, 31, -1, -3], { minLength: 1, maxLength: 2 });
const months = fc.subarray([1, 3, 7, 10], { minLength: 1, maxLength: 2 });

const pattern = fc.oneof(
  fc.constant('DAILY'),
  fc.tuple(weekdays, weekday).map(([days, first]) => `WEEKLY;BYDAY=${days};WKST=${first}`),
  fc.tuple(weekdays, months).map(([days, list]) => `WEEKLY;BYDAY=${days};BYMONTH=${list}`),
  monthDays.map((days) => `MONTHLY;BYMONTHDAY=${days}`),
  fc.tuple(ordinal, weekday).map(([nth, day]) => `MONTHLY;BYDAY=${nth}${day}`),
  fc.tuple(weekdays, ordinal).map(([days, nth]) => `MONTHLY;BYDAY=${days};BYSETPOS=${nth}`),
  fc.tuple(months, monthDays).map(([list, days]) => `YEARLY;BYMONTH=${list};BYMONTHDAY=${days}`),
  fc.tuple(months, weekday).map(([list, day]) => `YEARLY;BYMONTH=${list};BYDAY=-1${day}`),
  weekday.map((day) => `YEARLY;BYDAY=20${day}`),
);

/** DTSTART is the rule's first date in 2026 or later, since RFC 5545 defines no other. */
const seriesLines = fc
  .tuple(
    pattern,
    timeZone,
    fc.constantFrom('0015', '0900', '1730', '2345'),
    fc.integer({ min: 1, max: 3 }),
    fc.constantFrom('', ';COUNT=1', ';COUNT=14', ';UNTIL=20280615T120000Z'),
  )
  .map(([rulePattern, zone, time, interval, limit]) => {
    const createStartLine = (date) => `DTSTART;TZID=${zone}:${date}T${time}00`;
    const rruleString = `${createStartLine('20260101')}\nRRULE:FREQ=${rulePattern};COUNT=1`;
    const [first] = new RRuleTemporal({ rruleString }).all();
    return [
      createStartLine(first.toPlainDate().toString().replaceAll('-', '')),
      `RRULE:FREQ=${rulePattern};INTERVAL=${interval}${limit}`,
    ];
  });

function listExpectedStarts(lines, phoneTimeZone) {
  return new RRuleTemporal({ rruleString: lines.join('\n') })
    .between(new Date('2025-01-01'), new Date('2029-01-03'))
    .map((start) => start.withTimeZone(phoneTimeZone).toString().slice(0, 16))
    .filter((start) => start.slice(0, 10) <= LAST_DATE);
}

it('imports a rule in any zone with the starts that rrule-temporal gives', () => {
  fc.assert(
    fc.property(seriesLines, timeZone, (lines, phoneTimeZone) => {
      const entry = importEvent(lines, { timeZone: phoneTimeZone });

      expect(listStarts(entry, LAST_DATE)).toEqual(listExpectedStarts(lines, phoneTimeZone));
    }),
    { numRuns: 400 },
  );
});
