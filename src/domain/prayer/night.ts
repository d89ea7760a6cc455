import { addDays, type IsoDate, MS_PER_MINUTE } from '../time';
import { calculatePrayerDay } from './calculate-prayer-day';
import type { PrayerLocation } from './prayer-day';
import type { PrayerPeriod } from './prayer-period';
import type { PrayerSettings } from './prayer-settings';

/** The divisions of the interval from Maghrib to the next Fajr. */
export interface NightTimes {
  /** Rounded down to the minute, since it ends the preferred time of Isha. */
  middle: Date;
  /** Rounded up to the minute, since it starts a time of prayer. */
  lastThird: Date;
}

/** Returns the date on whose evening the current night began or, by day, the coming night begins. */
export function getEveningDate({ next }: PrayerPeriod): IsoDate {
  return next.name === 'fajr' ? addDays(next.day.date, -1) : next.day.date;
}

export function calculateNightTimes(
  eveningDate: IsoDate,
  location: PrayerLocation,
  settings: PrayerSettings,
): NightTimes {
  const startMs = calculatePrayerDay(eveningDate, location, settings).maghrib.getTime();
  const endMs = calculatePrayerDay(addDays(eveningDate, 1), location, settings).fajr.getTime();
  const nightMinutes = (endMs - startMs) / MS_PER_MINUTE;
  return {
    middle: new Date(startMs + Math.floor(nightMinutes / 2) * MS_PER_MINUTE),
    lastThird: new Date(startMs + Math.ceil((2 * nightMinutes) / 3) * MS_PER_MINUTE),
  };
}
