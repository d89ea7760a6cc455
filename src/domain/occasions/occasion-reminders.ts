import { calculatePrayerDay, type PrayerLocation, type PrayerSettings } from '../prayer';
import { addDays, MS_PER_MINUTE } from '../time';
import { beginsInEvening, type Occasion } from './occasions';

// The Maghrib alert can be 30 minutes late, and Android's Doze allows one alarm in 9 minutes.
const MINUTES_AFTER_MAGHRIB = 40;

/** Returns an instant on the evening that leads into `occasion`. */
export function getOccasionReminderInstant(
  occasion: Occasion,
  location: PrayerLocation,
  settings: PrayerSettings,
): Date {
  const date = beginsInEvening(occasion) ? occasion.firstDate : addDays(occasion.firstDate, -1);
  const { maghrib } = calculatePrayerDay(date, location, settings);
  return new Date(maghrib.getTime() + MINUTES_AFTER_MAGHRIB * MS_PER_MINUTE);
}
