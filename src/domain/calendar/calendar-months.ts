import { convertToHijri, findHijriMonthIndex, getHijriMonthStart } from '../hijri';
import {
  convertToEpochDay,
  convertToIsoDate,
  countDaysBetween,
  createDateFields,
  type DateFields,
  findGregorianMonthIndex,
  getGregorianMonthStart,
  getMonthIndex,
  isIsoDate,
  type IsoDate,
  listDates,
  parseIsoDate,
} from '../time';
import type { CalendarSystem } from './calendar-system';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** Returns the first epoch day of a month of either calendar. */
export function getMonthStart(
  monthIndex: number,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): number {
  return calendar === 'hijri'
    ? getHijriMonthStart(monthIndex) - hijriAdjustmentDays
    : getGregorianMonthStart(monthIndex);
}

export function findMonthIndex(
  epochDay: number,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): number {
  return calendar === 'hijri'
    ? findHijriMonthIndex(epochDay + hijriAdjustmentDays)
    : findGregorianMonthIndex(epochDay);
}

export function getDateFields(
  date: IsoDate,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): DateFields {
  return calendar === 'hijri' ? convertToHijri(date, hijriAdjustmentDays) : parseIsoDate(date);
}

/** A day that the month lacks gives the month's last day. */
export function resolveEpochDay(
  { year, month, day }: DateFields,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): number {
  const monthIndex = getMonthIndex(year, month);
  return Math.min(
    getMonthStart(monthIndex, calendar, hijriAdjustmentDays) + day - 1,
    getMonthStart(monthIndex + 1, calendar, hijriAdjustmentDays) - 1,
  );
}

/** The inverse of `getDateFields`, with the clamping of `resolveEpochDay`. */
export function resolveDateFields(
  fields: DateFields,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): IsoDate {
  return convertToIsoDate(resolveEpochDay(fields, calendar, hijriAdjustmentDays));
}

export function addMonths(
  date: IsoDate,
  monthCount: number,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): IsoDate {
  const { year, month, day } = getDateFields(date, calendar, hijriAdjustmentDays);
  const fields = createDateFields(getMonthIndex(year, month) + monthCount, day);
  return resolveDateFields(fields, calendar, hijriAdjustmentDays);
}

export function getMonthBounds(
  date: IsoDate,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): [firstDate: IsoDate, lastDate: IsoDate] {
  const monthIndex = findMonthIndex(convertToEpochDay(date), calendar, hijriAdjustmentDays);
  return [
    convertToIsoDate(getMonthStart(monthIndex, calendar, hijriAdjustmentDays)),
    convertToIsoDate(getMonthStart(monthIndex + 1, calendar, hijriAdjustmentDays) - 1),
  ];
}

/** Returns every date of the month that contains `date`. */
export function listMonthDates(
  date: IsoDate,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): IsoDate[] {
  return listDates(...getMonthBounds(date, calendar, hijriAdjustmentDays));
}

/** Returns whether `text` is a date that both calendars can show, with its neighboring years. */
export function isSupportedDate(text: string): boolean {
  return isIsoDate(text) && text >= '1000-01-01' && text < '9000-01-01';
}

/** Returns whether `date` is so far from `today` that it must be shown with its year. */
export function isYearAmbiguous(date: IsoDate, today: IsoDate): boolean {
  return Math.abs(countDaysBetween(today, date)) > MAX_DAYS_WITHOUT_YEAR;
}
