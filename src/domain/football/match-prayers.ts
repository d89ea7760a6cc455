import {
  calculatePrayerDay,
  listPrayerTimes,
  type PrayerLocation,
  type PrayerSettings,
  type PrayerTime,
} from '../prayer';
import { addDays, getLocalDate, MS_PER_MINUTE } from '../time';

// Two halves, the interval and 10 minutes of added time.
const MATCH_DURATION_MS = 115 * MS_PER_MINUTE;
// Isha can fall after midnight, and a match can run until the next day's Fajr.
const DAY_OFFSETS = [-1, 0, 1];

/** Returns the prayers whose time begins at `location` between kickoff and the final whistle. */
export function listPrayersDuringMatch(
  kickoff: Date,
  location: PrayerLocation,
  settings: PrayerSettings,
): PrayerTime[] {
  const date = getLocalDate(kickoff, location.timeZone);
  const end = new Date(kickoff.getTime() + MATCH_DURATION_MS);
  return DAY_OFFSETS.flatMap((dayOffset) =>
    listPrayerTimes(calculatePrayerDay(addDays(date, dayOffset), location, settings)),
  ).filter(({ name, instant }) => name !== 'sunrise' && instant >= kickoff && instant < end);
}
