import { RIYADH } from '../../../dev/scenarios/locations';
import { findPrayerPeriod } from './prayer-period';
import { getDefaultPrayerSettings } from './prayer-settings';
import { findRamadanFast } from './ramadan';

// In the Umm al-Qura calendar, Ramadan 1448 runs from 2027-02-08 to 2027-03-08.
function findFast(localTime, hijriAdjustmentDays = 0) {
  const now = new Date(`${localTime}:00+03:00`);
  const settings = { ...getDefaultPrayerSettings('SA'), hijriAdjustmentDays };
  return findRamadanFast(now, findPrayerPeriod(now, RIYADH, settings), RIYADH, settings);
}

it.each([
  ['the last afternoon of Sha’ban', '2027-02-07T17:00'],
  ['the eve of Eid before Isha', '2027-03-08T18:30'],
  ['the night of Eid', '2027-03-09T03:00'],
])('has no fast on %s', (_description, localTime) => {
  expect(findFast(localTime)).toBeNull();
});

it.each([
  ['2027-02-07T18:00', 1, false],
  ['2027-02-07T22:00', 1, false],
  ['2027-02-08T04:00', 1, false],
  ['2027-02-08T06:00', 1, true],
  ['2027-02-08T18:00', 2, false],
  ['2027-03-08T17:00', 29, true],
])('at %s finds fast %i, started: %s', (localTime, dayNumber, hasStarted) => {
  expect(findFast(localTime)).toMatchObject({ dayNumber, hasStarted });
});

it('follows the Hijri adjustment', () => {
  expect(findFast('2027-02-09T12:00', -1).dayNumber).toBe(1);
});
