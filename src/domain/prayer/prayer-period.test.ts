import { OSLO, RIYADH } from '../../../dev/scenarios/locations';
import { findPrayerPeriod, getDefaultPrayerSettings } from '.';

function findNextTime(now, location) {
  const { next } = findPrayerPeriod(
    new Date(now),
    location,
    getDefaultPrayerSettings(location.countryCode),
  );
  return `${next.name} of ${next.day.date}`;
}

// KACST publishes Asr at 15:08.
it.each([
  ['2027-01-18T00:00:00+03:00', 'fajr of 2027-01-18'],
  ['2027-01-18T15:07:59+03:00', 'asr of 2027-01-18'],
  ['2027-01-18T15:08:00+03:00', 'maghrib of 2027-01-18'],
  ['2027-01-18T21:00:00+03:00', 'fajr of 2027-01-19'],
])('gives, in Riyadh at %s, the %s as next', (now, expectedTime) => {
  expect(findNextTime(now, RIYADH)).toBe(expectedTime);
});

it('gives the previous date’s Isha as next when it falls after midnight', () => {
  expect(findNextTime('2027-06-22T00:05:00+02:00', OSLO)).toBe('isha of 2027-06-21');
});
