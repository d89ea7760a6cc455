import type { PrayerTimeName } from './prayer-day';

export const METHOD_IDS = [
  'ummAlQura',
  'muslimWorldLeague',
  'egypt',
  'karachi',
  'isna',
  'diyanet',
  'uae',
  'qatar',
  'kuwait',
  'bahrain',
  'oman',
  'jordan',
  'algeria',
  'tunisia',
  'morocco',
  'jakim',
  'muis',
  'kemenag',
  'tehran',
  'france',
  'moonsighting',
  'custom',
] as const;

export type MethodId = (typeof METHOD_IDS)[number];

export type Rounding = 'up' | 'down' | 'nearest';

type IshaDefinition =
  | { kind: 'angle'; degrees: number }
  | { kind: 'interval'; minutes: number; ramadanMinutes: number };

/** The parameters of one authority's timetable. Angles are the sun's depression below the horizon. */
export interface Method {
  fajrDegrees: number;
  isha: IshaDefinition;
  /** Absent: Maghrib is at sunset. */
  maghribDegrees?: number;
  /** Absent: 0.833° for both. */
  horizon?: { sunriseDegrees: number; sunsetDegrees: number };
  /** Lowers the horizon by `degreesPerRootMeter * sqrt(elevationMeters)`. */
  dip?: { degreesPerRootMeter: number; appliesToTwilight: boolean };
  /**
   * When the sun's position is sampled. Absent: at the event's own instant.
   * - `utcMidnight`: at 00:00 UT, for every time.
   * - `localDayEnd`: Fajr and Asr take the declination at 24:00 and the equation of time at 12:00.
   */
  solarSampling?: 'utcMidnight' | 'localDayEnd';
  /** Bounds Fajr and Isha by the Moonsighting Committee's seasonal intervals. */
  hasSeasonalTwilight?: boolean;
  /** An absent time has no offset. */
  offsetMinutes?: Partial<Record<PrayerTimeName, number>>;
  /** An absent time is rounded to the nearest minute. */
  rounding?: Partial<Record<PrayerTimeName, Rounding>>;
}

// No prayer after sunrise is shown before its time begins, and sunrise is never shown late.
const CAUTIOUS_ROUNDING: Method['rounding'] = {
  sunrise: 'down',
  dhuhr: 'up',
  asr: 'up',
  maghrib: 'up',
  isha: 'up',
};
const UPWARD_ROUNDING: Method['rounding'] = { ...CAUTIOUS_ROUNDING, fajr: 'up', sunrise: 'up' };

/** Offsets and rounding are fitted to published timetables; the authorities do not state them. */
export const METHODS: Record<MethodId, Method> = {
  ummAlQura: {
    fajrDegrees: 18.5,
    isha: { kind: 'interval', minutes: 90, ramadanMinutes: 120 },
    solarSampling: 'localDayEnd',
    rounding: { ...CAUTIOUS_ROUNDING, fajr: 'up' },
  },
  muslimWorldLeague: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 17 },
    rounding: CAUTIOUS_ROUNDING,
  },
  egypt: {
    fajrDegrees: 19.5,
    isha: { kind: 'angle', degrees: 17.5 },
  },
  karachi: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 18 },
    rounding: CAUTIOUS_ROUNDING,
  },
  isna: {
    fajrDegrees: 15,
    isha: { kind: 'angle', degrees: 15 },
    rounding: CAUTIOUS_ROUNDING,
  },
  diyanet: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 17 },
    solarSampling: 'utcMidnight',
    offsetMinutes: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
  },
  uae: {
    fajrDegrees: 18.2,
    isha: { kind: 'angle', degrees: 18.2 },
    offsetMinutes: { sunrise: -3, dhuhr: 3, asr: 1, maghrib: 3 },
    rounding: { sunrise: 'down' },
  },
  qatar: {
    fajrDegrees: 18,
    isha: { kind: 'interval', minutes: 90, ramadanMinutes: 90 },
    offsetMinutes: { fajr: -1, maghrib: 2 },
  },
  kuwait: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 17.5 },
  },
  bahrain: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 18 },
    offsetMinutes: { fajr: -1, sunrise: -1, dhuhr: 1, isha: -1 },
    rounding: { maghrib: 'up' },
  },
  oman: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 18 },
    offsetMinutes: { dhuhr: 5, asr: 5, maghrib: 5 },
    rounding: UPWARD_ROUNDING,
  },
  jordan: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 18 },
    horizon: { sunriseDegrees: 2, sunsetDegrees: 1.75 },
    offsetMinutes: { maghrib: 2 },
    rounding: { fajr: 'down', sunrise: 'down', dhuhr: 'up', asr: 'up', isha: 'up' },
  },
  algeria: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 17 },
    offsetMinutes: { maghrib: 3 },
    rounding: UPWARD_ROUNDING,
  },
  tunisia: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 18 },
    dip: { degreesPerRootMeter: 0.0353, appliesToTwilight: true },
    offsetMinutes: { dhuhr: 7, maghrib: 2 },
  },
  morocco: {
    fajrDegrees: 19,
    isha: { kind: 'angle', degrees: 17 },
    dip: { degreesPerRootMeter: 0.0321, appliesToTwilight: false },
    offsetMinutes: { sunrise: -1, dhuhr: 5, maghrib: 2 },
    rounding: { fajr: 'down', sunrise: 'down', asr: 'up', maghrib: 'up' },
  },
  jakim: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 18 },
    offsetMinutes: { fajr: 2, sunrise: -1, dhuhr: 3, asr: 1, maghrib: 1, isha: 2 },
    rounding: { asr: 'up', maghrib: 'up' },
  },
  muis: {
    fajrDegrees: 20,
    isha: { kind: 'angle', degrees: 18 },
    offsetMinutes: { dhuhr: 1 },
    rounding: UPWARD_ROUNDING,
  },
  kemenag: {
    fajrDegrees: 20,
    isha: { kind: 'angle', degrees: 18 },
    horizon: { sunriseDegrees: 1, sunsetDegrees: 1 },
    dip: { degreesPerRootMeter: 0.0321, appliesToTwilight: false },
    offsetMinutes: { fajr: 2, sunrise: -1, dhuhr: 3, asr: 2, maghrib: 1, isha: 2 },
    rounding: { sunrise: 'down', maghrib: 'up' },
  },
  tehran: {
    fajrDegrees: 17.7,
    isha: { kind: 'angle', degrees: 14 },
    maghribDegrees: 4.5,
  },
  france: {
    fajrDegrees: 12,
    isha: { kind: 'angle', degrees: 12 },
    rounding: CAUTIOUS_ROUNDING,
  },
  moonsighting: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 18 },
    hasSeasonalTwilight: true,
    offsetMinutes: { dhuhr: 5, maghrib: 3 },
  },
  // `resolveMethod` replaces both angles with the user's.
  custom: {
    fajrDegrees: 18,
    isha: { kind: 'angle', degrees: 17 },
    rounding: CAUTIOUS_ROUNDING,
  },
};
