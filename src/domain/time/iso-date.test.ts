import fc from 'fast-check';

import { addDays, convertToEpochDay, convertToIsoDate, getWeekday, isIsoDate } from '.';

it.each(['2027-02-29', '2027-13-01', '2027-1-8', '2027-01-08T00:00', ''])(
  'rejects "%s" as a date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('gives the weekday of a date before 1970', () => {
  expect(getWeekday('1969-07-20')).toBe(0);
});

describe('epoch days agree with Date', () => {
  const epochDays = fc.integer({ min: -700_000, max: 2_900_000 });
  const formatWithDate = (epochDay) => new Date(epochDay * 86_400_000).toISOString().slice(0, 10);

  it('when formatted', () => {
    fc.assert(
      fc.property(epochDays, (day) => convertToIsoDate(day) === formatWithDate(day)),
      { numRuns: 5000 },
    );
  });

  it('when parsed', () => {
    fc.assert(
      fc.property(epochDays, (day) => convertToEpochDay(formatWithDate(day)) === day),
      { numRuns: 5000 },
    );
  });
});
