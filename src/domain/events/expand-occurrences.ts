import { convertToEpochDay, convertToIsoDate, type IsoDate, MINUTES_PER_DAY } from '../time';
import type { CalendarEvent } from './event';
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

/** Returns the days of the series whose occurrence covers a day of `range`, ascending. */
export function listCoveringDays(
  event: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): number[] {
  const durationMinutes = getDurationMinutes(event.time);
  const shiftDays = event.time.kind === 'prayer' ? MAX_PRAYER_SHIFT_DAYS : 0;
  const firstDay = range.firstDay - Math.ceil(durationMinutes / MINUTES_PER_DAY) - shiftDays;
  const lastDay = range.lastDay + shiftDays;
  const days = listSeriesDays(event, { firstDay, lastDay }, context.hijriAdjustmentDays);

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
    for (const seriesDay of listCoveringDays(event, range, context)) {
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
