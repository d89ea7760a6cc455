import { RADIANS_PER_DEGREE } from '../math';
import { getUtcOffsetMinutes, MINUTES_PER_DAY, MS_PER_MINUTE } from '../time';
import type { Method } from './methods';
import type { PrayerLocation, PrayerTimeName } from './prayer-day';
import type { AsrFactor } from './prayer-settings';
import { calculateSolarPosition, MINUTES_PER_DEGREE, type SolarPosition } from './solar-position';

/** The sun's course on one local date. Every time in this module is a fractional epoch minute. */
export interface SolarDay {
  epochDay: number;
  latitude: number;
  sampling: Method['solarSampling'];
  /** 12:00 on the local clock. */
  clockNoon: number;
  /** 12:00 in mean solar time at the longitude. */
  meanNoon: number;
}

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

// The first pass is within about a minute of the event, and the second within a second.
const REFINEMENT_COUNT = 2;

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
  return { epochDay, latitude, sampling: method.solarSampling, clockNoon, meanNoon };
}

function samplePosition(day: SolarDay, name: PrayerTimeName, eventTime: number): SolarPosition {
  if (day.sampling === 'utcMidnight') {
    return calculateSolarPosition(day.epochDay * MINUTES_PER_DAY);
  }
  if (day.sampling === 'localDayEnd' && (name === 'fajr' || name === 'asr')) {
    const { declinationRadians } = calculateSolarPosition(day.clockNoon + HALF_DAY_MINUTES);
    const { equationOfTimeMinutes } = calculateSolarPosition(day.clockNoon);
    return { declinationRadians, equationOfTimeMinutes };
  }
  return calculateSolarPosition(eventTime);
}

/** Returns when the sun has the altitude (radians) given by `getAltitude`, or null if it never does. */
function findAltitudeTime(
  day: SolarDay,
  name: PrayerTimeName,
  getAltitude: (declinationRadians: number) => number,
): number | null {
  const latitude = day.latitude * RADIANS_PER_DEGREE;
  const direction = name === 'fajr' || name === 'sunrise' ? -1 : 1;
  let time = day.meanNoon;
  let isReached = false;
  for (let pass = 0; pass < REFINEMENT_COUNT; pass += 1) {
    const { declinationRadians, equationOfTimeMinutes } = samplePosition(day, name, time);
    const hourAngleCosine =
      (Math.sin(getAltitude(declinationRadians)) -
        Math.sin(latitude) * Math.sin(declinationRadians)) /
      (Math.cos(latitude) * Math.cos(declinationRadians));
    isReached = Math.abs(hourAngleCosine) <= 1;
    // If the altitude is not reached, the next pass samples the sun where it comes closest.
    const hourAngle = Math.acos(isReached ? hourAngleCosine : Math.sign(hourAngleCosine));
    const minutesFromNoon = (hourAngle / RADIANS_PER_DEGREE) * MINUTES_PER_DEGREE;
    time = day.meanNoon - equationOfTimeMinutes + direction * minutesFromNoon;
  }
  return isReached ? time : null;
}

export function calculateSolarNoon(day: SolarDay): number {
  return day.meanNoon - samplePosition(day, 'dhuhr', day.meanNoon).equationOfTimeMinutes;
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
