import { OSLO, RIYADH } from '../../../dev/scenarios/locations';
import { calculateNightTimes, getEveningDate } from './night';
import { findPrayerPeriod } from './prayer-period';
import { getDefaultPrayerSettings } from './prayer-settings';

// From Maghrib at 17:28 to Fajr at 05:18 is 710 minutes: half is 355, and two thirds are 473.3.
it('divides the interval from Maghrib to the next Fajr', () => {
  expect(calculateNightTimes('2027-01-18', RIYADH, getDefaultPrayerSettings('SA'))).toEqual({
    middle: new Date('2027-01-18T23:23:00+03:00'),
    lastThird: new Date('2027-01-19T01:22:00+03:00'),
  });
});

it.each([
  ['2027-01-18T13:00:00+03:00', '2027-01-18', RIYADH],
  ['2027-01-18T22:00:00+03:00', '2027-01-18', RIYADH],
  ['2027-01-19T03:00:00+03:00', '2027-01-18', RIYADH],
  ['2027-01-19T06:00:00+03:00', '2027-01-19', RIYADH],
  ['2027-06-22T00:01:00+02:00', '2027-06-21', OSLO],
])('at %s takes the night that begins on %s', (instant, expectedDate, location) => {
  const settings = getDefaultPrayerSettings(location.countryCode);

  expect(getEveningDate(findPrayerPeriod(new Date(instant), location, settings))).toBe(
    expectedDate,
  );
});
