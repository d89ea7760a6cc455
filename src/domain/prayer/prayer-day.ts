import type { Coordinates } from '../geography';
import type { IsoDate } from '../time';
import type { HighLatitudeRule } from './prayer-settings';

/** The five prayers and sunrise, in the order of the day. */
export const PRAYER_TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type PrayerTimeName = (typeof PRAYER_TIME_NAMES)[number];

export interface PrayerLocation extends Coordinates {
  elevationMeters: number;
  timeZone: string;
}

/** The bound or fallback that replaced a method's own formula. */
export type EstimationRule =
  HighLatitudeRule | 'fallbackLatitude' | 'shortenedInterval' | 'asrMidpoint' | 'minimumGap';

export type Estimates = Partial<Record<PrayerTimeName, EstimationRule>>;

/** Six instants, each a whole minute. Fajr and Isha can fall on a neighboring local date. */
export interface PrayerDay extends Record<PrayerTimeName, Date> {
  date: IsoDate;
  /** Has a key for each estimated time only. */
  estimates: Estimates;
}
