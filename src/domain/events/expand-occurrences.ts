import { convertToEpochDay, type IsoDate, listDates, MINUTES_PER_DAY } from '../time';
import type { CalendarEvent, EventTime } from './event';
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
import { type DayRange, listSeriesDays } from './series-days';

// The phone's zone can be 26 hours from the saved location's, and Isha can fall after midnight.
export const MAX_PRAYER_SHIFT_DAYS = 2;

function createDayRange(firstDate: IsoDate, lastDate: IsoDate): DayRange {
  return { firstDay: convertToEpochDay(firstDate), lastDay: convertToEpochDay(lastDate) };
}

/** Returns the days of the series whose occurrence can cover a day of `range`, ascending. */
function listCandidateDays(
  event: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): number[] {
  const shiftDays = event.time.kind === 'prayer' ? MAX_PRAYER_SHIFT_DAYS : 0;
  const durationDays = Math.ceil(getDurationMinutes(event.time) / MINUTES_PER_DAY);
  const firstDay = range.firstDay - durationDays - shiftDays;
  const lastDay = range.lastDay + shiftDays;
  return listSeriesDays(event, { firstDay, lastDay }, context.hijriAdjustmentDays);
}

/** Returns the days of the series whose occurrence covers a day of `range`, ascending. */
export function listCoveringDays(
  event: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): number[] {
  const days = listCandidateDays(event, range, context);
  if (days.length === 0) {
    return days;
  }
  const durationMinutes = getDurationMinutes(event.time);

  function isOutsideRange(day: number | undefined): boolean {
    if (day === undefined) {
      return false;
    }
    const start = getStartWallMinute(event.time, day, context);
    return (
      getWallDay(start) > range.lastDay ||
      getLastCoveredDay(start, start + durationMinutes) < range.firstDay
    );
  }

  // The starts ascend, so only the days at either end can be outside the range.
  while (isOutsideRange(days[0])) {
    days.shift();
  }
  while (isOutsideRange(days.at(-1))) {
    days.pop();
  }
  return days;
}

/** Returns the occurrences of `event` that cover a day of `range`, ordered by start. */
export function listOccurrences(
  event: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): Occurrence[] {
  return listCoveringDays(event, range, context).map((day) =>
    createOccurrence(event, day, context),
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

/** Returns the first and the last day that an occurrence covers, counted from `seriesDay`. */
function getCoveredOffsets(
  time: EventTime,
  seriesDay: number,
  context: ExpansionContext,
): DayRange {
  const start = getStartWallMinute(time, seriesDay, context) - seriesDay * MINUTES_PER_DAY;
  return {
    firstDay: getWallDay(start),
    lastDay: getLastCoveredDay(start, start + getDurationMinutes(time)),
  };
}

/** Returns the dates from `firstDate` to `lastDate` that an occurrence covers. */
export function findEventDates(
  events: readonly CalendarEvent[],
  firstDate: IsoDate,
  lastDate: IsoDate,
  context: ExpansionContext,
): Set<IsoDate> {
  const firstDay = convertToEpochDay(firstDate);
  const dates = listDates(firstDate, lastDate);
  const isCovered = dates.map(() => false);
  for (const event of events) {
    const firstFreeIndex = isCovered.indexOf(false);
    if (firstFreeIndex === -1) {
      break;
    }
    const range = {
      firstDay: firstDay + firstFreeIndex,
      lastDay: firstDay + isCovered.lastIndexOf(false),
    };
    // Only a prayer-relative time covers different days from one occurrence to the next.
    const fixedOffsets =
      event.time.kind === 'prayer' ? null : getCoveredOffsets(event.time, 0, context);
    for (const seriesDay of listCandidateDays(event, range, context)) {
      const offsets = fixedOffsets ?? getCoveredOffsets(event.time, seriesDay, context);
      const dayIndex = seriesDay - firstDay;
      for (
        let index = dayIndex + offsets.firstDay;
        index <= dayIndex + offsets.lastDay;
        index += 1
      ) {
        if (index >= 0 && index < dates.length) {
          isCovered[index] = true;
        }
      }
    }
  }
  return new Set(dates.filter((_, index) => isCovered[index]));
}
