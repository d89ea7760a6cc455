import { getElement } from '../math';
import { addDays, getLocalDate } from '../time';
import { calculatePrayerDay } from './calculate-prayer-day';
import {
  PRAYER_TIME_NAMES,
  type PrayerDay,
  type PrayerLocation,
  type PrayerTimeName,
} from './prayer-day';
import type { PrayerSettings } from './prayer-settings';

export interface PrayerTime {
  name: PrayerTimeName;
  instant: Date;
  day: PrayerDay;
}

/** The interval between two consecutive times. */
export interface PrayerPeriod {
  previous: PrayerTime;
  next: PrayerTime;
}

// Isha can fall after midnight and Fajr before it, so the neighboring times can belong to a date
// up to two days away.
const DAY_OFFSETS = [-2, -1, 0, 1, 2];

export function listPrayerTimes(day: PrayerDay): PrayerTime[] {
  return PRAYER_TIME_NAMES.map((name) => ({ name, instant: day[name], day }));
}

/** Returns the period with `previous.instant <= now < next.instant`. */
export function findPrayerPeriod(
  now: Date,
  location: PrayerLocation,
  settings: PrayerSettings,
): PrayerPeriod {
  const today = getLocalDate(now, location.timeZone);
  const times = DAY_OFFSETS.flatMap((dayOffset) =>
    listPrayerTimes(calculatePrayerDay(addDays(today, dayOffset), location, settings)),
  );
  // The user's corrections can reorder two close times.
  times.sort((first, second) => first.instant.getTime() - second.instant.getTime());
  const nextIndex = times.findIndex(({ instant }) => instant > now);
  return { previous: getElement(times, nextIndex - 1), next: getElement(times, nextIndex) };
}
