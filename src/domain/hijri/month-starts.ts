import {
  CalendarDate,
  IslamicCivilCalendar,
  IslamicUmalquraCalendar,
} from '@internationalized/date';

import { createDateFields, MONTHS_PER_YEAR } from '../time';

const FIRST_UMM_AL_QURA_YEAR = 1356;
const LAST_UMM_AL_QURA_YEAR = 1500;

const EPOCH_JULIAN_DAY = 2_440_588;
const HIJRA_EPOCH_DAY = -492_148;
const MEAN_MONTH_DAYS = 10_631 / 360;

const ummAlQuraCalendar = new IslamicUmalquraCalendar();
const tabularCalendar = new IslamicCivilCalendar();

// The library takes tens of microseconds per conversion, so each month is converted once.
const monthStartCache = new Map<number, number>();

export function isUmmAlQuraYear(year: number): boolean {
  return year >= FIRST_UMM_AL_QURA_YEAR && year <= LAST_UMM_AL_QURA_YEAR;
}

/** Returns the unadjusted first epoch day of a Hijri month. */
export function getHijriMonthStart(monthIndex: number): number {
  const cachedEpochDay = monthStartCache.get(monthIndex);
  if (cachedEpochDay !== undefined) {
    return cachedEpochDay;
  }
  const { year, month, day } = createDateFields(monthIndex, 1);
  const calendar = isUmmAlQuraYear(year) ? ummAlQuraCalendar : tabularCalendar;
  const firstDay = new CalendarDate(calendar, year, month, day);
  const epochDay = calendar.toJulianDay(firstDay) - EPOCH_JULIAN_DAY;
  monthStartCache.set(monthIndex, epochDay);
  return epochDay;
}

/** Returns the index of the unadjusted month that contains `epochDay`. */
export function findHijriMonthIndex(epochDay: number): number {
  // Rounding gives the month whose start is nearest.
  const monthIndex = MONTHS_PER_YEAR + Math.round((epochDay - HIJRA_EPOCH_DAY) / MEAN_MONTH_DAYS);
  return getHijriMonthStart(monthIndex) > epochDay ? monthIndex - 1 : monthIndex;
}
