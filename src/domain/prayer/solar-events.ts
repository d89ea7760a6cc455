import { clampNumber, RADIANS_PER_DEGREE } from '../math';
import { getUtcOffsetMinutes, MINUTES_PER_DAY, MS_PER_MINUTE } from '../time';
import type { Method } from './methods';
import { PRAYER_TIME_NAMES, type PrayerLocation, type PrayerTimeName } from './prayer-day';
import type { AsrFactor } from './prayer-settings';
import { calculateSolarPosition, MINUTES_PER_DEGREE, type SolarPosition } from './solar-position';

/** The sun's course on one local date. Every time in this module is a fractional epoch minute. */
export interface SolarDay {
  epochDay: number;
  latitude: number;
  /** 12:00 in mean solar time at the longitude. */
  meanNoon: number;
  noonPosition: SolarPosition;
  /** The position for each time that the method does not sample at its own instant. */
  fixedPositions: Partial<Record<PrayerTimeName, SolarPosition>>;
}

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

function calculateFixedPositions(
  method: Method,
  epochDay: number,
  clockNoon: number,
): SolarDay['fixedPositions'] {
  if (method.solarSampling === 'utcMidnight') {
    const position = calculateSolarPosition(epochDay * MINUTES_PER_DAY);
    return Object.fromEntries(PRAYER_TIME_NAMES.map((name) => [name, position]));
  }
  if (method.solarSampling === 'localDayEnd') {
    const position = {
      declinationRadians: calculateSolarPosition(clockNoon + HALF_DAY_MINUTES).declinationRadians,
      equationOfTimeMinutes: calculateSolarPosition(clockNoon).equationOfTimeMinutes,
    };
    return { fajr: position, asr: position };
  }
  return {};
}

export function createSolarDay(
  epochDay: number,
  { latitude, longitude, timeZone }: PrayerLocation,
  method: Method,
): SolarDay {
  const utcNoon = epochDay * MINUTES_PER_DAY + HALF_DAY_MINUTES;
  const longitudeNoon = utcNoon - longitude * MINUTES_PER_DEGREE;
  const clockNoon = utcNoon - getUtcOffsetMinutes(longitudeNoon * MS_PER_MINUTE, timeZone);
  // Nonzero where the zone is across the date line from the longitude, as in Samoa.
  const shiftDays = Math.round((clockNoon - longitudeNoon) / MINUTES_PER_DAY);
  const meanNoon = longitudeNoon + shiftDays * MINUTES_PER_DAY;
  const fixedPositions = calculateFixedPositions(method, epochDay, clockNoon);
  const noonPosition = fixedPositions.dhuhr ?? calculateSolarPosition(meanNoon);
  return { epochDay, latitude, meanNoon, noonPosition, fixedPositions };
}

/** Returns when the sun has the altitude (radians) given by `getAltitude`, or null if it never does. */
function findAltitudeTime(
  day: SolarDay,
  name: PrayerTimeName,
  getAltitude: (declinationRadians: number) => number,
): number | null {
  const latitude = day.latitude * RADIANS_PER_DEGREE;
  const latitudeSine = Math.sin(latitude);
  const latitudeCosine = Math.cos(latitude);
  const direction = name === 'fajr' || name === 'sunrise' ? -1 : 1;

  function getHourAngleCosine({ declinationRadians }: SolarPosition): number {
    return (
      (Math.sin(getAltitude(declinationRadians)) - latitudeSine * Math.sin(declinationRadians)) /
      (latitudeCosine * Math.cos(declinationRadians))
    );
  }

  /** If the altitude is not reached, returns the time at which the sun comes closest to it. */
  function getTime({ equationOfTimeMinutes }: SolarPosition, cosine: number): number {
    const hourAngleDegrees = Math.acos(clampNumber(cosine, -1, 1)) / RADIANS_PER_DEGREE;
    return day.meanNoon - equationOfTimeMinutes + direction * hourAngleDegrees * MINUTES_PER_DEGREE;
  }

  // The noon position gives the time within about a minute, and the position then within a second.
  const position =
    day.fixedPositions[name] ??
    calculateSolarPosition(getTime(day.noonPosition, getHourAngleCosine(day.noonPosition)));
  const hourAngleCosine = getHourAngleCosine(position);
  return Math.abs(hourAngleCosine) <= 1 ? getTime(position, hourAngleCosine) : null;
}

export function calculateSolarNoon(day: SolarDay): number {
  return day.meanNoon - day.noonPosition.equationOfTimeMinutes;
}

/** Returns when the sun is `depressionDegrees` below the horizon, or null if it never is. */
export function findDepressionTime(
  day: SolarDay,
  name: PrayerTimeName,
  depressionDegrees: number,
): number | null {
  return findAltitudeTime(day, name, () => -depressionDegrees * RADIANS_PER_DEGREE);
}

/** Returns when a shadow is `asrFactor` object heights longer than at noon, or null if it never is. */
export function findShadowTime(day: SolarDay, asrFactor: AsrFactor): number | null {
  return findAltitudeTime(day, 'asr', (declinationRadians) => {
    const noonZenithAngle = Math.abs(day.latitude * RADIANS_PER_DEGREE - declinationRadians);
    // A sun that is visible only by refraction has a zenith angle above 90° and an endless shadow.
    const noonShadow = Math.tan(Math.min(noonZenithAngle, Math.PI / 2));
    return Math.atan(1 / (asrFactor + noonShadow));
  });
}
