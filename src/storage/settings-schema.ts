import * as v from 'valibot';

import {
  CALENDAR_SYSTEMS,
  type CalendarSystem,
  FIRST_WEEKDAYS,
  type FirstWeekday,
} from '../domain/calendar';
import { LOCATION_MODES, type SavedLocation } from '../domain/cities';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from '../domain/hijri';
import { createIntegerSchema, createNumberSchema } from '../domain/math';
import {
  ASR_FACTORS,
  getDefaultPrayerSettings,
  HIGH_LATITUDE_RULES,
  MAX_CORRECTION_MINUTES,
  MAX_CUSTOM_DEGREES,
  METHOD_IDS,
  MIN_CUSTOM_DEGREES,
  PRAYER_TIME_NAMES,
  type PrayerSettings,
} from '../domain/prayer';
import { DIGIT_SETS, type Language, LANGUAGES } from '../domain/text';
import { isKnownTimeZone } from '../domain/time';
import type { Appearance, DeviceLocale } from '../services';
import { createGroupSchema } from './group-schema';

const DIGIT_SETTINGS = ['automatic', ...DIGIT_SETS] as const;
const TIME_FORMATS = ['12h', '24h'] as const;

export interface Settings {
  /** Null until the user chooses one during onboarding. */
  location: SavedLocation | null;
  prayer: PrayerSettings;
  /** The country in which the user last chose or confirmed the method. */
  methodCountryCode: string;
  primaryCalendar: CalendarSystem;
  /** Null follows the saved location's country. */
  firstWeekday: FirstWeekday | null;
  hasOccasionReminders: boolean;
  language: Language;
  /** `automatic` follows the language. */
  digits: (typeof DIGIT_SETTINGS)[number];
  timeFormat: (typeof TIME_FORMATS)[number];
  appearance: Appearance;
  isOnboardingComplete: boolean;
}

// Arabic is written with Latin digits in these countries.
const LATIN_DIGIT_REGION_CODES = ['DZ', 'EH', 'LY', 'MA', 'MR', 'TN'];

const languageSchema = v.picklist(LANGUAGES);

const locationSchema = v.object({
  mode: v.fallback(v.picklist(LOCATION_MODES), 'manual'),
  name: v.object(v.entriesFromList(LANGUAGES, v.string())),
  countryCode: v.string(),
  latitude: createNumberSchema(-90, 90),
  longitude: createNumberSchema(-180, 180),
  elevationMeters: v.fallback(createNumberSchema(-500, 9000), 0),
  timeZone: v.pipe(v.string(), v.check(isKnownTimeZone)),
});

function createPrayerSchema(countryCode: string): v.GenericSchema<unknown, PrayerSettings> {
  const defaults = getDefaultPrayerSettings(countryCode);
  const angleSchema = createNumberSchema(MIN_CUSTOM_DEGREES, MAX_CUSTOM_DEGREES);
  const correctionSchema = createIntegerSchema(-MAX_CORRECTION_MINUTES, MAX_CORRECTION_MINUTES);
  const adjustmentSchema = createIntegerSchema(
    -MAX_HIJRI_ADJUSTMENT_DAYS,
    MAX_HIJRI_ADJUSTMENT_DAYS,
  );
  return v.object({
    methodId: v.fallback(v.picklist(METHOD_IDS), defaults.methodId),
    asrFactor: v.fallback(v.picklist(ASR_FACTORS), defaults.asrFactor),
    highLatitudeRule: v.fallback(v.picklist(HIGH_LATITUDE_RULES), defaults.highLatitudeRule),
    customFajrDegrees: v.fallback(angleSchema, defaults.customFajrDegrees),
    customIshaDegrees: v.fallback(angleSchema, defaults.customIshaDegrees),
    correctionMinutes: createGroupSchema(
      v.object(v.entriesFromList(PRAYER_TIME_NAMES, v.fallback(correctionSchema, 0))),
    ),
    hijriAdjustmentDays: v.fallback(adjustmentSchema, defaults.hijriAdjustmentDays),
  });
}

function createCountrySettingsSchema(
  locale: DeviceLocale,
  countryCode: string,
): v.GenericSchema<unknown, Settings> {
  const language = locale.languageCodes.find((code) => v.is(languageSchema, code)) ?? 'en';
  const usesLatinDigits = LATIN_DIGIT_REGION_CODES.includes(locale.regionCode ?? '');
  return v.object({
    location: v.fallback(v.nullable(locationSchema), null),
    prayer: createGroupSchema(createPrayerSchema(countryCode)),
    methodCountryCode: v.fallback(v.string(), ''),
    primaryCalendar: v.fallback(v.picklist(CALENDAR_SYSTEMS), 'hijri'),
    firstWeekday: v.fallback(v.nullable(v.picklist(FIRST_WEEKDAYS)), null),
    hasOccasionReminders: v.fallback(v.boolean(), false),
    language: v.fallback(languageSchema, language),
    digits: v.fallback(v.picklist(DIGIT_SETTINGS), usesLatinDigits ? 'latin' : 'automatic'),
    timeFormat: v.fallback(v.picklist(TIME_FORMATS), locale.uses24HourClock ? '24h' : '12h'),
    appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
    isOnboardingComplete: v.fallback(v.boolean(), false),
  });
}

/** The display defaults follow `locale`, and the prayer defaults follow the input's own country. */
export function createSettingsSchema(locale: DeviceLocale): v.GenericSchema<unknown, Settings> {
  return v.lazy((input) => {
    const located = v.safeParse(v.object({ location: locationSchema }), input);
    return createCountrySettingsSchema(
      locale,
      located.success ? located.output.location.countryCode : '',
    );
  });
}
