import { CalculationMethod, CalculationParameters, Coordinates, Madhab, PrayerTimes } from 'adhan';

import {
  type AsrFactor,
  type MethodId,
  METHODS,
  type PrayerLocation,
} from '../../src/domain/prayer';
import { type IsoDate, parseIsoDate } from '../../src/domain/time';

const ADHAN_PRESETS: Partial<Record<MethodId, keyof typeof CalculationMethod>> = {
  ummAlQura: 'UmmAlQura',
  muslimWorldLeague: 'MuslimWorldLeague',
  egypt: 'Egyptian',
  karachi: 'Karachi',
  isna: 'NorthAmerica',
  diyanet: 'Turkey',
  uae: 'Dubai',
  qatar: 'Qatar',
  kuwait: 'Kuwait',
  muis: 'Singapore',
  kemenag: 'Singapore',
  tehran: 'Tehran',
  moonsighting: 'MoonsightingCommittee',
};

/** Returns the preset of `adhan` for `methodId`, or the method's angles if it has none. */
export function createAdhanParameters(
  methodId: MethodId,
  asrFactor: AsrFactor,
): CalculationParameters {
  const preset = ADHAN_PRESETS[methodId];
  const { fajrDegrees, isha } = METHODS[methodId];
  const parameters = preset
    ? CalculationMethod[preset]()
    : new CalculationParameters('Other', fajrDegrees, isha.kind === 'angle' ? isha.degrees : 0);
  parameters.madhab = asrFactor === 2 ? Madhab.Hanafi : Madhab.Shafi;
  return parameters;
}

export function calculateAdhanTimes(
  date: IsoDate,
  { latitude, longitude }: PrayerLocation,
  parameters: CalculationParameters,
): PrayerTimes {
  const { year, month, day } = parseIsoDate(date);
  // `adhan` reads the calendar date from the local fields of a `Date`.
  return new PrayerTimes(
    new Coordinates(latitude, longitude),
    new Date(year, month - 1, day),
    parameters,
  );
}
