import { MINUTES_PER_DAY } from '../time';
import type { Method } from './methods';
import { findDepressionTime, type SolarDay } from './solar-events';

/** Sunrise and sunset, as fractional epoch minutes, and the solar day that has them. */
export interface Daylight {
  day: SolarDay;
  sunrise: number;
  sunset: number;
  nightMinutes: number;
}

type Horizon = NonNullable<Method['horizon']>;

export const FALLBACK_LATITUDE = 45;

// The sun's radius plus atmospheric refraction.
const STANDARD_HORIZON: Horizon = { sunriseDegrees: 0.833, sunsetDegrees: 0.833 };
const MIN_DAY_OR_NIGHT_MINUTES = 30;

export function calculateDipDegrees(method: Method, elevationMeters: number): number {
  return (method.dip?.degreesPerRootMeter ?? 0) * Math.sqrt(Math.max(elevationMeters, 0));
}

function findDaylight(day: SolarDay, horizon: Horizon, dipDegrees: number): Daylight | null {
  const sunrise = findDepressionTime(day, 'sunrise', horizon.sunriseDegrees + dipDegrees);
  const sunset = findDepressionTime(day, 'maghrib', horizon.sunsetDegrees + dipDegrees);
  if (sunrise === null || sunset === null) {
    return null;
  }
  const dayMinutes = sunset - sunrise;
  const nightMinutes = MINUTES_PER_DAY - dayMinutes;
  if (Math.min(dayMinutes, nightMinutes) < MIN_DAY_OR_NIGHT_MINUTES) {
    return null;
  }
  return { day, sunrise, sunset, nightMinutes };
}

/**
 * Returns the real sunrise and sunset whenever day and night each last 30 minutes, so that a fast
 * never ends in daylight. Otherwise returns those of latitude 45° at the same longitude.
 */
export function calculateDaylight(day: SolarDay, method: Method, dipDegrees: number): Daylight {
  const horizon = method.horizon ?? STANDARD_HORIZON;
  const daylight =
    findDaylight(day, horizon, dipDegrees) ??
    // Near the midnight sun, the sun can set without reaching a method's lowered horizon.
    findDaylight(day, STANDARD_HORIZON, 0) ??
    findDaylight(
      { ...day, latitude: Math.sign(day.latitude) * FALLBACK_LATITUDE },
      horizon,
      dipDegrees,
    );
  if (daylight === null) {
    throw new RangeError(`dipDegrees must allow a sunset at latitude 45, received ${dipDegrees}`);
  }
  return daylight;
}
