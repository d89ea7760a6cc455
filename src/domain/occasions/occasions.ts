import { findMonthIndex, resolveDateFields } from '../calendar';
import { RAMADAN } from '../hijri';
import { createRange, getElement } from '../math';
import {
  addDays,
  convertToEpochDay,
  createDateFields,
  type IsoDate,
  MONTHS_PER_YEAR,
} from '../time';

export type OccasionKey =
  | 'newYear'
  | 'tasua'
  | 'ashura'
  | 'ramadan'
  | 'lastTenNights'
  | 'eidAlFitr'
  | 'firstTenDays'
  | 'arafah'
  | 'eidAlAdha'
  | 'tashreeq'
  | 'whiteDays';

export interface Occasion {
  key: OccasionKey;
  firstDate: IsoDate;
  lastDate: IsoDate;
}

interface OccasionDefinition {
  key: OccasionKey;
  month: number;
  firstDay: number;
  /** 30 is the month's last day. */
  lastDay: number;
}

const MUHARRAM = 1;
const SHAWWAL = 10;
const DHUL_HIJJAH = 12;
const HIJRI_YEAR_DAYS = 354;

// In each month, in order of `firstDay`.
const DEFINITIONS: OccasionDefinition[] = [
  { key: 'newYear', month: MUHARRAM, firstDay: 1, lastDay: 1 },
  { key: 'tasua', month: MUHARRAM, firstDay: 9, lastDay: 9 },
  { key: 'ashura', month: MUHARRAM, firstDay: 10, lastDay: 10 },
  { key: 'ramadan', month: RAMADAN, firstDay: 1, lastDay: 30 },
  // The night of the 21st begins on the evening of the 20th.
  { key: 'lastTenNights', month: RAMADAN, firstDay: 20, lastDay: 30 },
  { key: 'eidAlFitr', month: SHAWWAL, firstDay: 1, lastDay: 1 },
  { key: 'firstTenDays', month: DHUL_HIJJAH, firstDay: 1, lastDay: 10 },
  { key: 'arafah', month: DHUL_HIJJAH, firstDay: 9, lastDay: 9 },
  { key: 'eidAlAdha', month: DHUL_HIJJAH, firstDay: 10, lastDay: 10 },
  { key: 'tashreeq', month: DHUL_HIJJAH, firstDay: 11, lastDay: 13 },
  // All of Ramadan is fasted, and fasting is forbidden on 13 Dhul-Hijjah.
  ...createRange(MONTHS_PER_YEAR)
    .map((index) => index + 1)
    .filter((month) => month !== RAMADAN)
    .map((month): OccasionDefinition => ({
      key: 'whiteDays',
      month,
      firstDay: month === DHUL_HIJJAH ? 14 : 13,
      lastDay: 15,
    })),
];

function listMonthOccasions(monthIndex: number, hijriAdjustmentDays: number): Occasion[] {
  const { year, month } = createDateFields(monthIndex, 1);
  const getDate = (day: number): IsoDate =>
    resolveDateFields({ year, month, day }, 'hijri', hijriAdjustmentDays);
  return DEFINITIONS.filter((definition) => definition.month === month).map(
    ({ key, firstDay, lastDay }) => ({
      key,
      firstDate: getDate(firstDay),
      lastDate: getDate(lastDay),
    }),
  );
}

/** Returns the occasions that overlap the inclusive range, in order of their first date. */
export function listOccasions(
  firstDate: IsoDate,
  lastDate: IsoDate,
  hijriAdjustmentDays: number,
): Occasion[] {
  const findIndex = (date: IsoDate): number =>
    findMonthIndex(convertToEpochDay(date), 'hijri', hijriAdjustmentDays);
  const firstIndex = findIndex(firstDate);
  return createRange(findIndex(lastDate) - firstIndex + 1)
    .flatMap((offset) => listMonthOccasions(firstIndex + offset, hijriAdjustmentDays))
    .filter((occasion) => occasion.lastDate >= firstDate && occasion.firstDate <= lastDate);
}

/** Returns the running occasions and those of the coming year. */
export function listUpcomingOccasions(today: IsoDate, hijriAdjustmentDays: number): Occasion[] {
  return listOccasions(today, addDays(today, HIJRI_YEAR_DAYS), hijriAdjustmentDays);
}

function isOccasionOn({ firstDate, lastDate }: Occasion, date: IsoDate): boolean {
  return firstDate <= date && date <= lastDate;
}

/** Returns the running occasion that began last, or else the first of `upcomingOccasions`. */
export function selectNextOccasion(upcomingOccasions: Occasion[], today: IsoDate): Occasion {
  return (
    upcomingOccasions.findLast((occasion) => isOccasionOn(occasion, today)) ??
    getElement(upcomingOccasions, 0)
  );
}

export function beginsInEvening({ key }: Occasion): boolean {
  return key === 'lastTenNights';
}
