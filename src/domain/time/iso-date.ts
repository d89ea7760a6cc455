import { getModulo } from '../math';
import { DAYS_PER_WEEK, MS_PER_DAY } from './units';

/** A Gregorian calendar date with no time or zone, as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A date in either calendar. `month` and `day` start at 1. */
export interface DateFields {
  year: number;
  month: number;
  day: number;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const FRIDAY: Weekday = 5;

// Epoch day 0, 1970-01-01, is a Thursday.
const EPOCH_WEEKDAY = 4;

export function parseIsoDate(date: IsoDate): DateFields {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  const epochMs = Date.parse(text);
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(epochMs).getUTCDate() === Number(text.slice(8))
  );
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function convertToEpochDay(date: IsoDate): number {
  if (!isIsoDate(date)) {
    throw new RangeError(`date must be an existing day as YYYY-MM-DD, received "${date}"`);
  }
  return Date.parse(date) / MS_PER_DAY;
}

export function convertToIsoDate(epochDay: number): IsoDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return convertToIsoDate(convertToEpochDay(date) + dayCount);
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

export function getWeekday(date: IsoDate): Weekday {
  return getModulo(convertToEpochDay(date) + EPOCH_WEEKDAY, DAYS_PER_WEEK) as Weekday;
}
