import { getCountryFirstWeekday, splitIntoWeeks } from '.';

it.each([
  ['SA', 0],
  ['EG', 6],
  ['NO', 1],
])('starts the week in %s on weekday %i', (countryCode, expectedWeekday) => {
  expect(getCountryFirstWeekday(countryCode)).toBe(expectedWeekday);
});

it('starts a new row on the first weekday', () => {
  expect(splitIntoWeeks(['2027-01-09', '2027-01-10'], 0)).toEqual([
    [null, null, null, null, null, null, '2027-01-09'],
    ['2027-01-10', null, null, null, null, null, null],
  ]);
});
