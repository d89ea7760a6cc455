import type { Daylight } from './daylight';
import type { Method } from './methods';
import type { HighLatitudeRule } from './prayer-settings';
import { calculateSeasonalTwilightMinutes, SEASONAL_MODEL_LATITUDE } from './seasonal-twilight';
import { findDepressionTime } from './solar-events';

/** The interval from Fajr to sunrise, or from sunset to Maghrib or Isha. */
interface Twilight {
  minutes: number;
  /** Present if this rule shortened the interval. */
  rule?: HighLatitudeRule;
}

// 90° minus the obliquity. Above `POLAR_CIRCLE_LATITUDE - angle`, the sun misses the angle on at
// least one day of the year.
const POLAR_CIRCLE_LATITUDE = 66.5;

function getNightFraction(rule: HighLatitudeRule, depressionDegrees: number): number {
  switch (rule) {
    case 'angle':
      return depressionDegrees / 60;
    case 'middle':
      return 1 / 2;
    case 'seventh':
      return 1 / 7;
  }
}

/** Where `rule` applies, it bounds the interval on every day of the year, so times never jump. */
export function calculateAngleTwilight(
  { day, sunrise, sunset, nightMinutes }: Daylight,
  name: 'fajr' | 'maghrib' | 'isha',
  depressionDegrees: number,
  rule: HighLatitudeRule,
): Twilight {
  const bound = { minutes: nightMinutes * getNightFraction(rule, depressionDegrees), rule };
  const time = findDepressionTime(day, name, depressionDegrees);
  if (time === null) {
    return bound;
  }
  const minutes = name === 'fajr' ? sunrise - time : time - sunset;
  const isHighLatitude = Math.abs(day.latitude) > POLAR_CIRCLE_LATITUDE - depressionDegrees;
  return isHighLatitude && minutes > bound.minutes ? bound : { minutes };
}

/** Returns the angle's twilight, within the seasonal interval if `method` has one. */
export function calculateMethodTwilight(
  daylight: Daylight,
  name: 'fajr' | 'isha',
  depressionDegrees: number,
  rule: HighLatitudeRule,
  method: Method,
): Twilight {
  const angleTwilight = calculateAngleTwilight(daylight, name, depressionDegrees, rule);
  if (!method.hasSeasonalTwilight) {
    return angleTwilight;
  }
  const { epochDay, latitude } = daylight.day;
  const twilight: Twilight =
    latitude >= SEASONAL_MODEL_LATITUDE
      ? { minutes: daylight.nightMinutes / 7, rule: 'seventh' }
      : angleTwilight;
  const seasonalMinutes = calculateSeasonalTwilightMinutes(name, epochDay, latitude);
  return twilight.minutes > seasonalMinutes ? { minutes: seasonalMinutes } : twilight;
}
