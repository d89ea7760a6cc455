import { calculateMoonAgeDays, findNextMoonEvents } from './lunation';

// From the US Naval Observatory's tables, in UT.
it.each([
  ['full', '2020-01-10T19:21Z'],
  ['new', '2021-06-10T10:53Z'],
  ['full', '2022-11-08T11:02Z'],
  ['new', '2024-04-08T18:21Z'],
  ['full', '2025-09-07T18:09Z'],
  ['new', '2027-02-06T15:56Z'],
  ['full', '2028-07-06T18:11Z'],
  ['new', '2029-12-05T14:52Z'],
  ['full', '2031-05-07T03:40Z'],
  ['new', '2032-10-04T13:26Z'],
  ['full', '2034-03-05T02:10Z'],
  ['new', '2035-08-03T17:12Z'],
])('finds the %s moon of %s within 90 seconds', (phase, expectedInstant) => {
  const events = findNextMoonEvents(`${expectedInstant.slice(0, 8)}01`, 'UTC');

  const { instant } = events.find((event) => event.phase === phase);

  expect(Math.abs(instant - new Date(expectedInstant))).toBeLessThan(90_000);
});

it.each([
  ['2027-01-22', ['2027-01-22', '2027-02-06']],
  ['2027-01-23', ['2027-02-06', '2027-02-20']],
])('lists the events on or after %s in order', (date, expectedDates) => {
  expect(findNextMoonEvents(date, 'UTC').map((event) => event.date)).toEqual(expectedDates);
});

it('dates the full moon of 2027-02-20T23:23Z on the next day in Riyadh', () => {
  expect(findNextMoonEvents('2027-02-10', 'Asia/Riyadh')[0].date).toBe('2027-02-21');
});

// The new moons are at 2027-01-07T20:24Z and 2027-02-06T15:56Z.
it.each([
  ['2027-01-17T20:24Z', 10],
  ['2027-02-06T14:24Z', 29.75],
  ['2027-02-06T21:56Z', 0.25],
])('gives at %s an age of %d days', (instant, expectedDays) => {
  expect(calculateMoonAgeDays(new Date(instant))).toBeCloseTo(expectedDays, 2);
});
