import {
  convertToEpochDay,
  convertToIsoDate,
  getGregorianMonthStart,
  getMonthIndex,
  type IsoDate,
  MINUTES_PER_DAY,
} from '../time';
import type { CalendarEvent } from './event';
import { DATE_LIMITS } from './event-schema';
import type { ExpansionContext } from './expansion-context';
import {
  compareOccurrences,
  createOccurrence,
  getDurationMinutes,
  getLastCoveredDay,
  getStartWallMinute,
  getWallDay,
  type Occurrence,
} from './occurrence';
import { type DayRange, getSeriesRange, listSeriesDays } from './series-days';

// The phone's zone can be 26 hours from the saved location's, and Isha can fall after midnight.
const MAX_PRAYER_SHIFT_DAYS = 2;
const INITIAL_SEARCH_DAYS = 32;

function createDayRange(firstDate: IsoDate, lastDate: IsoDate): DayRange {
  return { firstDay: convertToEpochDay(firstDate), lastDay: convertToEpochDay(lastDate) };
}

/** Returns the series days whose occurrence can reach into `range`; some at the edges may not. */
export function listCandidateDays(
  event: CalendarEvent,
  { firstDay, lastDay }: DayRange,
  context: ExpansionContext,
): number[] {
  const shiftDays = event.time.kind === 'prayer' ? MAX_PRAYER_SHIFT_DAYS : 0;
  const durationDays = Math.ceil(getDurationMinutes(event.time) / MINUTES_PER_DAY);
  const range = { firstDay: firstDay - durationDays - shiftDays, lastDay: lastDay + shiftDays };
  return listSeriesDays(event, range, context.hijriAdjustmentDays);
}

function listOccurrences(
  event: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): Occurrence[] {
  return listCandidateDays(event, range, context)
    .map((day) => createOccurrence(event, day, context))
    .filter(
      ({ startWallMinute, endWallMinute }) =>
        getWallDay(startWallMinute) <= range.lastDay &&
        getLastCoveredDay(startWallMinute, endWallMinute) >= range.firstDay,
    );
}

/** Returns each occurrence that covers a date from `firstDate` to `lastDate`, ordered by start. */
export function expandOccurrences(
  events: readonly CalendarEvent[],
  firstDate: IsoDate,
  lastDate: IsoDate,
  context: ExpansionContext,
): Occurrence[] {
  const range = createDayRange(firstDate, lastDate);
  return events.flatMap((event) => listOccurrences(event, range, context)).sort(compareOccurrences);
}

/** Returns the dates from `firstDate` to `lastDate` that an occurrence covers. */
export function findEventDates(
  events: readonly CalendarEvent[],
  firstDate: IsoDate,
  lastDate: IsoDate,
  context: ExpansionContext,
): Set<IsoDate> {
  const range = createDayRange(firstDate, lastDate);
  const coveredDays = new Set<number>();
  for (const event of events) {
    for (const seriesDay of listCandidateDays(event, range, context)) {
      const start = getStartWallMinute(event.time, seriesDay, context);
      const end = start + getDurationMinutes(event.time);
      const lastDay = Math.min(getLastCoveredDay(start, end), range.lastDay);
      for (let day = Math.max(getWallDay(start), range.firstDay); day <= lastDay; day += 1) {
        coveredDays.add(day);
      }
    }
    if (coveredDays.size > range.lastDay - range.firstDay) {
      break;
    }
  }
  return new Set([...coveredDays].map(convertToIsoDate));
}

/** Returns up to `count` occurrences that cover `firstDate` or a later date, however distant. */
export function listNextOccurrences(
  event: CalendarEvent,
  firstDate: IsoDate,
  count: number,
  context: ExpansionContext,
): Occurrence[] {
  const series = getSeriesRange(event, context.hijriAdjustmentDays);
  const firstDay = Math.max(convertToEpochDay(firstDate), series.firstDay - MAX_PRAYER_SHIFT_DAYS);
  const calendarEnd = getGregorianMonthStart(getMonthIndex(DATE_LIMITS.gregorian.maxYear + 1, 1));
  const searchEnd = Math.min(series.lastDay + MAX_PRAYER_SHIFT_DAYS, calendarEnd);
  for (let dayCount = INITIAL_SEARCH_DAYS; ; dayCount *= 2) {
    const lastDay = firstDay + dayCount;
    const occurrences = listOccurrences(event, { firstDay, lastDay }, context);
    if (occurrences.length >= count || lastDay >= searchEnd) {
      return occurrences.slice(0, count);
    }
  }
}

/** Returns the occurrence whose `date` is `date`, or null if the series has none. */
export function findOccurrence(
  event: CalendarEvent,
  date: IsoDate,
  context: ExpansionContext,
): Occurrence | null {
  const [day] = listSeriesDays(event, createDayRange(date, date), context.hijriAdjustmentDays);
  return day === undefined ? null : createOccurrence(event, day, context);
}

/** Returns the next occurrence from `date`, else the last one before it, else null. */
export function findNearestOccurrence(
  event: CalendarEvent,
  date: IsoDate,
  context: ExpansionContext,
): Occurrence | null {
  const [nextOccurrence] = listNextOccurrences(event, date, 1, context);
  if (nextOccurrence) {
    return nextOccurrence;
  }
  const { firstDay } = getSeriesRange(event, context.hijriAdjustmentDays);
  const pastRange = { firstDay, lastDay: convertToEpochDay(date) + MAX_PRAYER_SHIFT_DAYS };
  const lastDay = listSeriesDays(event, pastRange, context.hijriAdjustmentDays).at(-1);
  return lastDay === undefined ? null : createOccurrence(event, lastDay, context);
}
