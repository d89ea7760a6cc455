import fc from 'fast-check';

import { convertToIsoDate } from '../time';
import { convertFromHijri, convertToHijri } from '.';

// Month starts published by KACST.
it.each([
  ['1937-03-14', 1356, 1, 1],
  ['2027-01-09', 1448, 8, 1],
  ['2027-02-08', 1448, 9, 1],
  ['2027-03-09', 1448, 10, 1],
  ['2077-11-16', 1500, 12, 30],
])('converts %s to the Umm al-Qura date %i-%i-%i', (date, year, month, day) => {
  expect(convertToHijri(date, 0)).toEqual({ year, month, day });
});

it.each(['1900-05-01', '1937-03-13', '2077-11-17', '2140-08-20'])(
  'agrees with ICU’s tabular calendar on %s, outside the table',
  (date) => {
    const format = new Intl.DateTimeFormat('en-US-u-ca-islamic-civil', { timeZone: 'UTC' });
    const [month, day, year] = format.format(new Date(date)).match(/\d+/g).map(Number);

    expect(convertToHijri(date, 0)).toEqual({ year, month, day });
  },
);

it.each([
  [-1, { year: 1448, month: 8, day: 30 }],
  [2, { year: 1448, month: 9, day: 3 }],
])('adds an adjustment of %i days', (adjustmentDays, expectedDate) => {
  expect(convertToHijri('2027-02-08', adjustmentDays)).toEqual(expectedDate);
});

it('converts any date back to itself', () => {
  const dates = fc.integer({ min: -40_000, max: 80_000 }).map(convertToIsoDate);

  fc.assert(
    fc.property(dates, fc.integer({ min: -2, max: 2 }), (date, adjustmentDays) => {
      expect(convertFromHijri(convertToHijri(date, adjustmentDays), adjustmentDays)).toBe(date);
    }),
    { numRuns: 3000 },
  );
});

it('rejects day 30 of a 29-day month', () => {
  expect(() => convertFromHijri({ year: 1448, month: 9, day: 30 }, 0)).toThrow('must exist');
});

it('rejects an adjustment of more than 2 days', () => {
  expect(() => convertToHijri('2027-02-08', 3)).toThrow('received 3');
});
