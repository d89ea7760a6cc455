import { addDays, getWeekday, isIsoDate } from '.';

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
