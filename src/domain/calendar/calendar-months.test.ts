import { addMonths, listMonthDates } from '.';

it.each([
  ['hijri', 0, '2027-01-09', '2027-02-07'],
  ['hijri', 1, '2027-01-08', '2027-02-06'],
  ['gregorian', 1, '2027-01-01', '2027-01-31'],
])(
  'lists a %s month, with an adjustment of %i, from %s to %s',
  (calendar, adjustmentDays, first, last) => {
    const dates = listMonthDates('2027-01-18', calendar, adjustmentDays);

    expect([dates[0], dates.at(-1)]).toEqual([first, last]);
  },
);

it.each([
  ['gregorian', '2027-01-31', '2027-02-28'],
  ['hijri', '2027-02-07', '2027-03-08'],
])('clamps to the last day of a shorter %s month', (calendar, date, expectedDate) => {
  expect(addMonths(date, 1, calendar, 0)).toBe(expectedDate);
});
