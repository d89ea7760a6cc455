import { convertToHijri, RAMADAN } from '../hijri';
import type { IsoDate } from '../time';
import type { Daylight } from './daylight';
import type { Method, Rounding } from './methods';
import type { EstimationRule, PrayerTimeName } from './prayer-day';
import type { PrayerSettings } from './prayer-settings';
import { calculateSolarNoon, findShadowTime } from './solar-events';
import { calculateAngleTwilight, calculateMethodTwilight } from './twilight';

interface MethodContext {
  date: IsoDate;
  settings: PrayerSettings;
  method: Method;
  daylight: Daylight;
  twilightDipDegrees: number;
}

/** A whole epoch minute, with the method's offset and rounding and without the user's correction. */
interface MethodTime {
  epochMinute: number;
  rule?: EstimationRule;
}

export type MethodTimes = Record<PrayerTimeName, MethodTime>;

const ROUNDING_FUNCTIONS: Record<Rounding, (value: number) => number> = {
  up: Math.ceil,
  down: Math.floor,
  nearest: Math.round,
};

const MIN_ASR_GAP_MINUTES = 5;
const MAX_ISHA_INTERVAL_NIGHT_FRACTION = 0.3;

function roundTime({ method }: MethodContext, name: PrayerTimeName, time: number): number {
  const roundMinutes = ROUNDING_FUNCTIONS[method.rounding?.[name] ?? 'nearest'];
  return roundMinutes(time) + (method.offsetMinutes?.[name] ?? 0);
}

function calculateTwilightTime(
  context: MethodContext,
  name: 'fajr' | 'isha',
  degrees: number,
): MethodTime {
  const { daylight, method, settings, twilightDipDegrees } = context;
  const { minutes, rule } = calculateMethodTwilight(
    daylight,
    name,
    degrees + twilightDipDegrees,
    settings.highLatitudeRule,
    method,
  );
  const time = name === 'fajr' ? daylight.sunrise - minutes : daylight.sunset + minutes;
  return { epochMinute: roundTime(context, name, time), rule };
}

function calculateAsr(context: MethodContext, dhuhr: number, maghrib: number): MethodTime {
  const shadowTime = findShadowTime(context.daylight.day, context.settings.asrFactor);
  if (shadowTime !== null) {
    const epochMinute = roundTime(context, 'asr', shadowTime);
    if (Math.min(epochMinute - dhuhr, maghrib - epochMinute) > MIN_ASR_GAP_MINUTES) {
      return { epochMinute };
    }
  }
  return { epochMinute: Math.round((dhuhr + maghrib) / 2), rule: 'asrMidpoint' };
}

function calculateMaghrib(context: MethodContext): MethodTime {
  const { daylight, method } = context;
  if (method.maghribDegrees === undefined) {
    return { epochMinute: roundTime(context, 'maghrib', daylight.sunset) };
  }
  const { minutes, rule } = calculateAngleTwilight(
    daylight,
    'maghrib',
    method.maghribDegrees,
    'angle',
  );
  return { epochMinute: roundTime(context, 'maghrib', daylight.sunset + minutes), rule };
}

function calculateIsha(context: MethodContext, maghrib: number): MethodTime {
  const { date, daylight, method, settings } = context;
  if (method.isha.kind === 'angle') {
    return calculateTwilightTime(context, 'isha', method.isha.degrees);
  }
  const isRamadan = convertToHijri(date, settings.hijriAdjustmentDays).month === RAMADAN;
  const intervalMinutes = isRamadan ? method.isha.ramadanMinutes : method.isha.minutes;
  const maxMinutes = Math.floor(daylight.nightMinutes * MAX_ISHA_INTERVAL_NIGHT_FRACTION);
  return intervalMinutes > maxMinutes
    ? { epochMinute: maghrib + maxMinutes, rule: 'shortenedInterval' }
    : { epochMinute: maghrib + intervalMinutes };
}

/** Returns six strictly increasing times. */
export function calculateMethodTimes(context: MethodContext): MethodTimes {
  const fajr = calculateTwilightTime(context, 'fajr', context.method.fajrDegrees);
  const sunrise = roundTime(context, 'sunrise', context.daylight.sunrise);
  const dhuhr = roundTime(context, 'dhuhr', calculateSolarNoon(context.daylight.day));
  const maghrib = calculateMaghrib(context);
  const isha = calculateIsha(context, maghrib.epochMinute);
  // In a very short night, a method's offset for sunrise or Maghrib can exceed the twilight.
  return {
    fajr: fajr.epochMinute < sunrise ? fajr : { epochMinute: sunrise - 1, rule: 'minimumGap' },
    sunrise: { epochMinute: sunrise },
    dhuhr: { epochMinute: dhuhr },
    asr: calculateAsr(context, dhuhr, maghrib.epochMinute),
    maghrib,
    isha:
      isha.epochMinute > maghrib.epochMinute
        ? isha
        : { epochMinute: maghrib.epochMinute + 1, rule: 'minimumGap' },
  };
}
