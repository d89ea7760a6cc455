import { convertToHijri, findHijriMonthIndex, getHijriMonthStart } from '../hijri';
import {
  convertToEpochDay,
  convertToIsoDate,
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

/** The inverse of `getDateFields`. A day that the month lacks gives the month's last day. */
export function resolveDateFields(
  { year, month, day }: DateFields,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): IsoDate {
  const monthIndex = getMonthIndex(year, month);
  const firstDay = getMonthStart(monthIndex, calendar, hijriAdjustmentDays);
  const lastDay = getMonthStart(monthIndex + 1, calendar, hijriAdjustmentDays) - 1;
  return convertToIsoDate(Math.min(firstDay + day - 1, lastDay));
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
