import { type Method, type MethodId, METHODS } from './methods';
import type { PrayerTimeName } from './prayer-day';

/** The shadow length at Asr, in object heights: 1 for the majority, 2 for the Hanafi school. */
export const ASR_FACTORS = [1, 2] as const;
export const HIGH_LATITUDE_RULES = ['angle', 'middle', 'seventh'] as const;
export const MAX_CORRECTION_MINUTES = 30;
export const MIN_CUSTOM_DEGREES = 10;
export const MAX_CUSTOM_DEGREES = 21;

export type AsrFactor = (typeof ASR_FACTORS)[number];
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export interface PrayerSettings {
  methodId: MethodId;
  asrFactor: AsrFactor;
  highLatitudeRule: HighLatitudeRule;
  customFajrDegrees: number;
  customIshaDegrees: number;
  /** Added after rounding, to match a local mosque. */
  correctionMinutes: Record<PrayerTimeName, number>;
  hijriAdjustmentDays: number;
}

/** The settings that differ between countries. */
export type CountryConvention = Pick<PrayerSettings, 'methodId' | 'asrFactor'>;

const METHOD_BY_COUNTRY: Partial<Record<string, MethodId>> = {
  AE: 'uae',
  AF: 'karachi',
  BD: 'karachi',
  BH: 'bahrain',
  CA: 'isna',
  DZ: 'algeria',
  EG: 'egypt',
  ID: 'kemenag',
  IN: 'karachi',
  IR: 'tehran',
  JO: 'jordan',
  KW: 'kuwait',
  MA: 'morocco',
  MY: 'jakim',
  OM: 'oman',
  PK: 'karachi',
  QA: 'qatar',
  SA: 'ummAlQura',
  SG: 'muis',
  TN: 'tunisia',
  TR: 'diyanet',
  US: 'isna',
};

/** `countryCode` is ISO 3166-1 alpha-2. */
export function getCountryConvention(countryCode: string): CountryConvention {
  const methodId = METHOD_BY_COUNTRY[countryCode.toUpperCase()] ?? 'muslimWorldLeague';
  return { methodId, asrFactor: methodId === 'karachi' ? 2 : 1 };
}

export function getDefaultPrayerSettings(countryCode: string): PrayerSettings {
  return {
    ...getCountryConvention(countryCode),
    highLatitudeRule: 'angle',
    customFajrDegrees: 18,
    customIshaDegrees: 17,
    correctionMinutes: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
    hijriAdjustmentDays: 0,
  };
}

/**
 * Returns the convention to offer a user who chose `methodId` in `previousCountryCode` and is now
 * in `countryCode`, or null if both countries share a method or the user already has the new one.
 */
export function findConventionAfterMove(
  methodId: MethodId,
  previousCountryCode: string,
  countryCode: string,
): CountryConvention | null {
  const convention = getCountryConvention(countryCode);
  const knownMethodIds = [methodId, getCountryConvention(previousCountryCode).methodId];
  return knownMethodIds.includes(convention.methodId) ? null : convention;
}

export function resolveMethod(settings: PrayerSettings): Method {
  if (settings.methodId !== 'custom') {
    return METHODS[settings.methodId];
  }
  return {
    ...METHODS.custom,
    fajrDegrees: settings.customFajrDegrees,
    isha: { kind: 'angle', degrees: settings.customIshaDegrees },
  };
}
