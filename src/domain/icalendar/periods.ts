import { addMonths } from '../calendar';
import { convertToEpochDay, convertToIsoDate, type IsoDate, MONTHS_PER_YEAR } from '../time';

/** How far ahead a series is written as separate dates when the other side lacks its rule. */
export const EXPLICIT_SERIES_YEARS = 10;
export const EXPLICIT_PRAYER_SERIES_YEARS = 1;

/** Returns the last epoch day of the `yearCount` years from `today`, or from a later `startDay`. */
export function getPeriodEnd(startDay: number, today: IsoDate, yearCount: number): number {
  const firstDate = convertToIsoDate(Math.max(startDay, convertToEpochDay(today)));
  return convertToEpochDay(addMonths(firstDate, yearCount * MONTHS_PER_YEAR, 'gregorian', 0)) - 1;
}
