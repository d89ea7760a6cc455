import { convertFromHijri, convertToHijri, RAMADAN } from '../hijri';
import { clampNumber } from '../math';
import { addDays, countDaysBetween, type IsoDate } from '../time';
import { PAGE_COUNT } from './metadata';

/** The number of pages that had been read when `date` began. */
interface Checkpoint {
  date: IsoDate;
  readPageCount: number;
}

/** A plan to read all pages in order. Its position is independent of the last ayah read. */
export interface Khatma {
  /** The last day of the plan. */
  targetDate: IsoDate;
  /** Pages 1 to `readPageCount` are read. */
  readPageCount: number;
  /** The origin of the even schedule that "ahead" and "behind" refer to. */
  planStart: Checkpoint;
  /** The last day on which the position changed. */
  dayStart: Checkpoint;
}

export interface KhatmaProgress {
  status: 'active' | 'portionDone' | 'overdue' | 'complete';
  /** From 0 to 1, in whole percent, rounded down so that only a complete khatma shows 100%. */
  fraction: number;
  nextPageNumber: number;
  remainingPageCount: number;
  /** Includes today; 0 when overdue. */
  remainingDayCount: number;
  /** The pages that remained this morning, divided by the remaining days. */
  portion: { firstPageNumber: number; pageCount: number; readPageCount: number };
  /** Today's portion or, once that is done, the portion of each remaining day. */
  dailyPageCount: number;
  /** Positive: pages read beyond the schedule of today. Negative: pages due before today. */
  leadPageCount: number;
}

export function createKhatma(today: IsoDate, targetDate: IsoDate): Khatma {
  const checkpoint = { date: today, readPageCount: 0 };
  return { targetDate, readPageCount: 0, planStart: checkpoint, dayStart: checkpoint };
}

function getDayStart({ dayStart, readPageCount }: Khatma, today: IsoDate): Checkpoint {
  return dayStart.date === today ? dayStart : { date: today, readPageCount };
}

/** Starts a new schedule from this morning's position, so that today's reading still counts. */
export function rescheduleKhatma(khatma: Khatma, targetDate: IsoDate, today: IsoDate): Khatma {
  return { ...khatma, targetDate, planStart: getDayStart(khatma, today) };
}

export function setKhatmaPosition(khatma: Khatma, readPageCount: number, today: IsoDate): Khatma {
  const morningPageCount = Math.min(getDayStart(khatma, today).readPageCount, readPageCount);
  return { ...khatma, readPageCount, dayStart: { date: today, readPageCount: morningPageCount } };
}

/** Reading any other page, such as a surah further on, leaves the khatma where it is. */
export function isNextKhatmaPage(khatma: Khatma, pageNumber: number): boolean {
  return pageNumber === khatma.readPageCount + 1;
}

function countLeadPages({ planStart, targetDate, readPageCount }: Khatma, today: IsoDate): number {
  const planDayCount = Math.max(countDaysBetween(planStart.date, targetDate) + 1, 1);
  const planPageCount = PAGE_COUNT - planStart.readPageCount;
  function getDuePageCount(dayCount: number): number {
    const elapsedDayCount = clampNumber(dayCount, 0, planDayCount);
    return planStart.readPageCount + (planPageCount * elapsedDayCount) / planDayCount;
  }
  const pastDayCount = countDaysBetween(planStart.date, today);
  const dueByYesterday = Math.floor(getDuePageCount(pastDayCount));
  const dueByToday = Math.ceil(getDuePageCount(pastDayCount + 1));
  return readPageCount - clampNumber(readPageCount, dueByYesterday, dueByToday);
}

function getStatus(
  khatma: Khatma,
  today: IsoDate,
  isPortionDone: boolean,
): KhatmaProgress['status'] {
  if (khatma.readPageCount === PAGE_COUNT) {
    return 'complete';
  }
  if (today > khatma.targetDate) {
    return 'overdue';
  }
  return isPortionDone ? 'portionDone' : 'active';
}

function countDailyPages(readPageCount: number, dayCount: number): number {
  return Math.ceil((PAGE_COUNT - readPageCount) / Math.max(dayCount, 1));
}

export function getKhatmaProgress(khatma: Khatma, today: IsoDate): KhatmaProgress {
  const { readPageCount, targetDate } = khatma;
  const morningPageCount = getDayStart(khatma, today).readPageCount;
  const remainingDayCount = Math.max(countDaysBetween(today, targetDate) + 1, 0);
  const portion = {
    firstPageNumber: morningPageCount + 1,
    pageCount: countDailyPages(morningPageCount, remainingDayCount),
    readPageCount: readPageCount - morningPageCount,
  };
  const isPortionDone = portion.readPageCount >= portion.pageCount;
  return {
    status: getStatus(khatma, today, isPortionDone),
    fraction: Math.floor((100 * readPageCount) / PAGE_COUNT) / 100,
    nextPageNumber: Math.min(readPageCount + 1, PAGE_COUNT),
    remainingPageCount: PAGE_COUNT - readPageCount,
    remainingDayCount,
    portion,
    dailyPageCount: isPortionDone
      ? countDailyPages(readPageCount, remainingDayCount - 1)
      : portion.pageCount,
    leadPageCount: countLeadPages(khatma, today),
  };
}

/** Returns the last day of the current or next Ramadan. */
export function findRamadanEnd(today: IsoDate, hijriAdjustmentDays: number): IsoDate {
  const { year, month } = convertToHijri(today, hijriAdjustmentDays);
  const eid = { year: month > RAMADAN ? year + 1 : year, month: RAMADAN + 1, day: 1 };
  return addDays(convertFromHijri(eid, hijriAdjustmentDays), -1);
}
