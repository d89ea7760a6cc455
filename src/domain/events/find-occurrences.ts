import { convertToEpochDay, type IsoDate } from '../time';
import type { CalendarEvent } from './event';
import { MAX_EPOCH_DAY } from './event-schema';
import { listOccurrences, MAX_PRAYER_SHIFT_DAYS } from './expand-occurrences';
import type { ExpansionContext } from './expansion-context';
import { createOccurrence, type Occurrence } from './occurrence';
import { getSeriesRange, listSeriesDays } from './series-days';

const INITIAL_SEARCH_DAYS = 32;

/** Returns up to `count` occurrences whose `date` is `firstDate` or later, however distant. */
export function listNextOccurrences(
  event: CalendarEvent,
  firstDate: IsoDate,
  count: number,
  context: ExpansionContext,
): Occurrence[] {
  const series = getSeriesRange(event, context.hijriAdjustmentDays);
  const firstDay = Math.max(convertToEpochDay(firstDate), series.firstDay);
  const searchEnd = Math.min(series.lastDay, MAX_EPOCH_DAY);
  for (let dayCount = INITIAL_SEARCH_DAYS; ; dayCount *= 2) {
    const lastDay = Math.min(firstDay + dayCount, searchEnd);
    const days = listSeriesDays(event, { firstDay, lastDay }, context.hijriAdjustmentDays);
    if (days.length >= count || lastDay === searchEnd) {
      return days.slice(0, count).map((day) => createOccurrence(event, day, context));
    }
  }
}

/** Returns the occurrence whose `date` is `date`, or null if the series has none. */
export function findOccurrence(
  event: CalendarEvent,
  date: IsoDate,
  context: ExpansionContext,
): Occurrence | null {
  const day = convertToEpochDay(date);
  const days = listSeriesDays(event, { firstDay: day, lastDay: day }, context.hijriAdjustmentDays);
  return days.length === 0 ? null : createOccurrence(event, day, context);
}

/** Returns an occurrence that covers `date`, else the next one, else the last one, else null. */
export function findNearestOccurrence(
  event: CalendarEvent,
  date: IsoDate,
  context: ExpansionContext,
): Occurrence | null {
  const day = convertToEpochDay(date);
  const nearbyRange = { firstDay: day, lastDay: day + MAX_PRAYER_SHIFT_DAYS };
  const occurrence =
    listOccurrences(event, nearbyRange, context)[0] ??
    listNextOccurrences(event, date, 1, context)[0];
  if (occurrence) {
    return occurrence;
  }
  const { firstDay } = getSeriesRange(event, context.hijriAdjustmentDays);
  const pastDays = listSeriesDays(event, { firstDay, lastDay: day }, context.hijriAdjustmentDays);
  const lastDay = pastDays.at(-1);
  return lastDay === undefined ? null : createOccurrence(event, lastDay, context);
}
