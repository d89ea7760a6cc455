import { createRange, getModulo } from '../math';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from './units';

/** A Gregorian calendar date with no time or zone, as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A date in either calendar. `month` and `day` start at 1. */
export interface DateFields {
  year: number;
  month: number;
  day: number;
}

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export const FRIDAY: Weekday = 5;

const ISO_DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
// Epoch day 0, 1970-01-01, is a Thursday.
const EPOCH_WEEKDAY = 4;
const EPOCH_MONTH_INDEX = 1970 * MONTHS_PER_YEAR;
// The epoch day of 0000-03-01.
const FIRST_MARCH_EPOCH_DAY = -719_468;
const MEAN_MONTH_DAYS = 365.2425 / MONTHS_PER_YEAR;
const SHORTEST_MONTH_DAYS = 28;

/** Numbers the months of a calendar consecutively, so that month arithmetic is integer arithmetic. */
export function getMonthIndex(year: number, month: number): number {
  return year * MONTHS_PER_YEAR + month - 1;
}

export function createDateFields(monthIndex: number, day: number): DateFields {
  return {
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
    day,
  };
}

/** Returns the first epoch day of a Gregorian month. */
export function getGregorianMonthStart(monthIndex: number): number {
  // In a year that starts in March the leap day is last, and every 5 months have 153 days.
  const year = Math.floor((monthIndex - 2) / MONTHS_PER_YEAR);
  const monthsAfterMarch = monthIndex - 2 - year * MONTHS_PER_YEAR;
  const leapDayCount = Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
  return (
    FIRST_MARCH_EPOCH_DAY + 365 * year + leapDayCount + Math.floor((153 * monthsAfterMarch + 2) / 5)
  );
}

export function findGregorianMonthIndex(epochDay: number): number {
  // Rounding gives the month whose start is nearest.
  const monthIndex = EPOCH_MONTH_INDEX + Math.round(epochDay / MEAN_MONTH_DAYS);
  return getGregorianMonthStart(monthIndex) > epochDay ? monthIndex - 1 : monthIndex;
}

export function parseIsoDate(date: IsoDate): DateFields {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function formatIsoDate({ year, month, day }: DateFields): IsoDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function parseEpochDay(text: string): number | null {
  if (!ISO_DATE_PATTERN.test(text)) {
    return null;
  }
  const { year, month, day } = parseIsoDate(text);
  const monthIndex = getMonthIndex(year, month);
  const epochDay = getGregorianMonthStart(monthIndex) + day - 1;
  return day <= SHORTEST_MONTH_DAYS || epochDay < getGregorianMonthStart(monthIndex + 1)
    ? epochDay
    : null;
}

/** Returns whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  return parseEpochDay(text) !== null;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function convertToEpochDay(date: IsoDate): number {
  const epochDay = parseEpochDay(date);
  if (epochDay === null) {
    throw new RangeError(`date must be an existing day as YYYY-MM-DD, received "${date}"`);
  }
  return epochDay;
}

export function convertToIsoDate(epochDay: number): IsoDate {
  const monthIndex = findGregorianMonthIndex(epochDay);
  return formatIsoDate(
    createDateFields(monthIndex, epochDay - getGregorianMonthStart(monthIndex) + 1),
  );
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return convertToIsoDate(convertToEpochDay(date) + dayCount);
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

/** Both ends are included. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const firstDay = convertToEpochDay(firstDate);
  return createRange(convertToEpochDay(lastDate) - firstDay + 1).map((index) =>
    convertToIsoDate(firstDay + index),
  );
}

export function getEpochWeekday(epochDay: number): Weekday {
  return getModulo(epochDay + EPOCH_WEEKDAY, DAYS_PER_WEEK) as Weekday;
}

export function getWeekday(date: IsoDate): Weekday {
  return getEpochWeekday(convertToEpochDay(date));
}
