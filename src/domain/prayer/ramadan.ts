import { convertToHijri, RAMADAN } from '../hijri';
import { addDays } from '../time';
import { calculatePrayerDay } from './calculate-prayer-day';
import type { PrayerDay, PrayerLocation } from './prayer-day';
import type { PrayerPeriod } from './prayer-period';
import type { PrayerSettings } from './prayer-settings';

export interface RamadanFast {
  /** The day of Ramadan, from 1. */
  dayNumber: number;
  /** Its Fajr ends suhoor and its Maghrib is iftar. */
  day: PrayerDay;
  /** False during the night before the fast. */
  hasStarted: boolean;
}

/**
 * Returns the fast that is in progress or starts at the next Fajr, or null outside Ramadan. A night
 * belongs to the following date. `period` is the one that contains `now`.
 */
export function findRamadanFast(
  now: Date,
  { next }: PrayerPeriod,
  location: PrayerLocation,
  settings: PrayerSettings,
): RamadanFast | null {
  const date = now < next.day.maghrib ? next.day.date : addDays(next.day.date, 1);
  const hijriDate = convertToHijri(date, settings.hijriAdjustmentDays);
  if (hijriDate.month !== RAMADAN) {
    return null;
  }
  const day = calculatePrayerDay(date, location, settings);
  return { dayNumber: hijriDate.day, day, hasStarted: now >= day.fajr };
}
