import {
  convertToEpochDay,
  convertToIsoDate,
  createDateFields,
  type DateFields,
  getMonthIndex,
  type IsoDate,
  MONTHS_PER_YEAR,
} from '../time';
import { findHijriMonthIndex, getHijriMonthStart } from './month-starts';

export type HijriDate = DateFields;

export const RAMADAN = 9;
export const MAX_HIJRI_ADJUSTMENT_DAYS = 2;

function assertAdjustment(adjustmentDays: number): void {
  if (!Number.isInteger(adjustmentDays) || Math.abs(adjustmentDays) > MAX_HIJRI_ADJUSTMENT_DAYS) {
    throw new RangeError(
      `adjustmentDays must be an integer between -2 and 2, received ${adjustmentDays}`,
    );
  }
}

/** Returns the Hijri date of `date`. An `adjustmentDays` of +1 gives the following Hijri day. */
export function convertToHijri(date: IsoDate, adjustmentDays: number): HijriDate {
  assertAdjustment(adjustmentDays);
  const epochDay = convertToEpochDay(date) + adjustmentDays;
  const monthIndex = findHijriMonthIndex(epochDay);
  return createDateFields(monthIndex, epochDay - getHijriMonthStart(monthIndex) + 1);
}

/** The inverse of `convertToHijri`. */
export function convertFromHijri({ year, month, day }: HijriDate, adjustmentDays: number): IsoDate {
  assertAdjustment(adjustmentDays);
  const monthIndex = getMonthIndex(year, month);
  const epochDay = getHijriMonthStart(monthIndex) + day - 1;
  if (month < 1 || month > MONTHS_PER_YEAR || findHijriMonthIndex(epochDay) !== monthIndex) {
    throw new RangeError(
      `Hijri date must exist, received year ${year}, month ${month}, day ${day}`,
    );
  }
  return convertToIsoDate(epochDay - adjustmentDays);
}
