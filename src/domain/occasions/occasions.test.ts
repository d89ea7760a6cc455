import { listOccasions, listUpcomingOccasions, selectNextOccasion } from '.';

// KACST starts Ramadan 1448 on 2027-02-08, Shawwal on 03-09, Dhul-Hijjah on 05-07 and 1449 on 06-06.
it.each([
  ['whiteDays', '2027-01-21', '2027-01-23'],
  ['ramadan', '2027-02-08', '2027-03-08'],
  ['lastTenNights', '2027-02-27', '2027-03-08'],
  ['eidAlFitr', '2027-03-09', '2027-03-09'],
  ['firstTenDays', '2027-05-07', '2027-05-16'],
  ['arafah', '2027-05-15', '2027-05-15'],
  ['eidAlAdha', '2027-05-16', '2027-05-16'],
  ['tashreeq', '2027-05-17', '2027-05-19'],
  ['newYear', '2027-06-06', '2027-06-06'],
  ['tasua', '2027-06-14', '2027-06-14'],
  ['ashura', '2027-06-15', '2027-06-15'],
])('puts %s from %s to %s', (key, firstDate, lastDate) => {
  expect(listUpcomingOccasions('2027-01-18', 0)).toContainEqual({ key, firstDate, lastDate });
});

it('has no White Day on 13 Dhul-Hijjah', () => {
  expect(listOccasions('2027-05-19', '2027-05-19', 0).map(({ key }) => key)).toEqual(['tashreeq']);
});

it('lists no White Days in Ramadan', () => {
  expect(listOccasions('2027-02-08', '2027-03-08', 0).map(({ key }) => key)).toEqual([
    'ramadan',
    'lastTenNights',
  ]);
});

it('moves an occasion with the Hijri adjustment', () => {
  expect(listOccasions('2027-03-10', '2027-03-10', -1)).toMatchObject([{ key: 'eidAlFitr' }]);
});

it.each([
  ['2027-01-24', 'ramadan'],
  ['2027-05-14', 'firstTenDays'],
  ['2027-05-15', 'arafah'],
])('selects, on %s, %s as the next occasion', (today, expectedKey) => {
  expect(selectNextOccasion(listUpcomingOccasions(today, 0), today).key).toBe(expectedKey);
});
