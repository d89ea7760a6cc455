import fc from 'fast-check';

import { createOracleRule } from '../../../test/oracles/rrule';
import {
  createDateArbitrary,
  createSeriesDraftArbitrary,
} from '../../../test/support/event-arbitraries';
import { buildSeries, listDates } from '../../../test/support/events';
import { addDays, parseIsoDate } from '../time';
import { convertToEvent } from './draft-conversion';
import { getDraftStartDate } from './event-draft';

// Umm al-Qura: Sha’ban 1448 starts on 2027-01-09, Ramadan (29 days) on 02-08, Shawwal on 03-09
// and Dhul-Qi’dah on 04-08.
const HIJRI = { calendar: 'hijri' };

describe('a day that the month lacks', () => {
  it.each([
    ['2023-01-30', ['2023-01-30', '2023-02-28', '2023-03-30', '2023-04-30']],
    ['2023-01-31', ['2023-01-31', '2023-02-28', '2023-03-31', '2023-04-30']],
  ])('is clamped without drift in a monthly series from %s', (startDate, expectedDates) => {
    const event = buildSeries(startDate, { frequency: 'monthlyByDay' });

    expect(listDates(event, '2023-01-01', '2023-04-30')).toEqual(expectedDates);
  });

  it('returns to 29 February in a leap year', () => {
    const event = buildSeries('2024-02-29', { frequency: 'yearly' });

    expect(listDates(event, '2027-01-01', '2028-12-31')).toEqual(['2027-02-28', '2028-02-29']);
  });

  it('is the last day of a 29-day Hijri month', () => {
    const event = buildSeries('1448-08-30', { frequency: 'monthlyByDay' }, HIJRI);

    expect(listDates(event, '2027-01-01', '2027-04-30')).toEqual([
      '2027-02-07',
      '2027-03-08',
      '2027-04-07',
    ]);
  });
});

// The example of RFC 5545, section 3.8.5.3.
it.each([
  [1, ['1997-08-05', '1997-08-10', '1997-08-19', '1997-08-24']],
  [0, ['1997-08-05', '1997-08-17', '1997-08-19', '1997-08-31']],
])('counts an interval in weeks that start on weekday %i', (firstWeekday, expectedDates) => {
  const event = buildSeries('1997-08-05', {
    frequency: 'weekly',
    weekdays: [2, 0],
    firstWeekday,
    interval: 2,
  });

  expect(listDates(event, '1997-08-01', '1997-08-31')).toEqual(expectedDates);
});

it('includes the end date', () => {
  const event = buildSeries('2027-01-18', {
    frequency: 'daily',
    until: parseIsoDate('2027-01-19'),
  });

  expect(listDates(event, '2027-01-01', '2027-01-31')).toEqual(['2027-01-18', '2027-01-19']);
});

describe('after a change of the Hijri adjustment', () => {
  it('moves the start, the end and the exceptions of a daily series together', () => {
    const event = buildSeries(
      '1448-09-01',
      { frequency: 'daily', until: parseIsoDate('1448-09-03') },
      { ...HIJRI, exceptions: [parseIsoDate('1448-09-02')] },
    );

    expect(listDates(event, '2027-02-01', '2027-02-28', -1)).toEqual(['2027-02-09', '2027-02-11']);
  });

  it('keeps a clamped occurrence deleted', () => {
    const event = buildSeries(
      '1448-08-30',
      { frequency: 'monthlyByDay' },
      { ...HIJRI, exceptions: [parseIsoDate('1448-09-29')] },
    );

    expect(listDates(event, '2027-01-01', '2027-04-30', 1)).toEqual(['2027-02-06', '2027-04-06']);
  });

  // A negative adjustment extends Sha’ban to Monday, 02-08. A positive one ends Ramadan before
  // Monday, 03-08, so that the deleted occurrence moves to 03-01.
  it.each([
    [-2, ['2027-02-08', '2027-04-05']],
    [-1, ['2027-02-08', '2027-04-05']],
    [1, ['2027-02-01', '2027-04-05']],
    [2, ['2027-02-01', '2027-04-05']],
  ])('keeps the last Monday of Ramadan deleted at %i days', (adjustmentDays, expectedDates) => {
    const event = buildSeries(
      '1448-08-24',
      { frequency: 'monthlyByWeekday', ordinal: -1, weekday: 1 },
      { ...HIJRI, exceptions: [parseIsoDate('1448-09-29')] },
    );

    expect(listDates(event, '2027-01-01', '2027-04-20', adjustmentDays)).toEqual(expectedDates);
  });
});

it('agrees with rrule-temporal', () => {
  fc.assert(
    fc.property(
      createSeriesDraftArbitrary(createDateArbitrary('2017-01-01', 4000)),
      createDateArbitrary('2025-01-01', 1500),
      (draft, firstDate) => {
        const event = convertToEvent(draft, { id: 'series', createdAt: 0, updatedAt: 0 }, 0);
        const lastDate = addDays(firstDate, 799);
        const expectedDates = createOracleRule(event, getDraftStartDate(draft, 0), draft.untilDate)
          .between(new Date(firstDate), new Date(lastDate), true)
          .map((dateTime) => dateTime.toString().slice(0, 10));

        expect(listDates(event, firstDate, lastDate)).toEqual(expectedDates);
      },
    ),
    { numRuns: 1500 },
  );
});
