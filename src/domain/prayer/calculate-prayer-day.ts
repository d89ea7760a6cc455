import { addDays, convertToEpochDay, type IsoDate, MS_PER_MINUTE } from '../time';
import { calculateDaylight, calculateDipDegrees } from './daylight';
import { calculateMethodTimes, type MethodTimes } from './method-times';
import {
  type Estimates,
  PRAYER_TIME_NAMES,
  type PrayerDay,
  type PrayerLocation,
  type PrayerTimeName,
} from './prayer-day';
import { type PrayerSettings, resolveMethod } from './prayer-settings';
import { createSolarDay } from './solar-events';

function assertCoordinates({ latitude, longitude }: PrayerLocation): void {
  if (!(Math.abs(latitude) <= 90)) {
    throw new RangeError(`latitude must be between -90 and 90, received ${latitude}`);
  }
  if (!(Math.abs(longitude) <= 180)) {
    throw new RangeError(`longitude must be between -180 and 180, received ${longitude}`);
  }
}

interface MethodDay {
  times: MethodTimes;
  usesFallbackLatitude: boolean;
}

function calculateMethodDay(
  date: IsoDate,
  location: PrayerLocation,
  settings: PrayerSettings,
): MethodDay {
  const method = resolveMethod(settings);
  const dipDegrees = calculateDipDegrees(method, location.elevationMeters);
  const solarDay = createSolarDay(convertToEpochDay(date), location, method);
  const daylight = calculateDaylight(solarDay, method, dipDegrees);
  const twilightDipDegrees = method.dip?.appliesToTwilight ? dipDegrees : 0;
  return {
    times: calculateMethodTimes({ date, settings, method, daylight, twilightDipDegrees }),
    usesFallbackLatitude: daylight.day.latitude !== location.latitude,
  };
}

/** Returns the six times of `date`, a calendar date in `location.timeZone`. */
export function calculatePrayerDay(
  date: IsoDate,
  location: PrayerLocation,
  settings: PrayerSettings,
): PrayerDay {
  assertCoordinates(location);
  const { times, usesFallbackLatitude } = calculateMethodDay(date, location, settings);
  // This rule gives Isha and the next Fajr the same instant, and rounding can reverse them.
  if (times.isha.rule === 'middle') {
    const nextFajr = calculateMethodDay(addDays(date, 1), location, settings).times.fajr;
    times.isha.epochMinute = Math.min(times.isha.epochMinute, nextFajr.epochMinute - 1);
  }

  const estimates: Estimates = {};
  for (const name of PRAYER_TIME_NAMES) {
    // Dhuhr does not depend on the latitude.
    const rule = usesFallbackLatitude && name !== 'dhuhr' ? 'fallbackLatitude' : times[name].rule;
    if (rule !== undefined) {
      estimates[name] = rule;
    }
  }

  const getInstant = (name: PrayerTimeName): Date =>
    new Date((times[name].epochMinute + settings.correctionMinutes[name]) * MS_PER_MINUTE);
  return {
    date,
    fajr: getInstant('fajr'),
    sunrise: getInstant('sunrise'),
    dhuhr: getInstant('dhuhr'),
    asr: getInstant('asr'),
    maghrib: getInstant('maghrib'),
    isha: getInstant('isha'),
    estimates,
  };
}
