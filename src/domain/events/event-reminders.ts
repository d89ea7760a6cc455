import { PRIORITY_DAYS } from '../alerts';
import {
  convertToEpochDay,
  convertToIsoDate,
  getLocalDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../time';
import type { CalendarEvent } from './event';
import { MAX_PRAYER_SHIFT_DAYS } from './expand-occurrences';
import type { ExpansionContext } from './expansion-context';
import { listNextOccurrences } from './find-occurrences';
import { createOccurrence, getWallInstant, type Occurrence } from './occurrence';
import { type DayRange, listSeriesDays } from './series-days';

/** The time from which the reminders of an all-day event count back. */
export const ALL_DAY_REMINDER_MINUTE_OF_DAY = 9 * MINUTES_PER_HOUR;

export interface EventReminder {
  occurrence: Occurrence;
  minutesBefore: number;
  instant: Date;
}

/** As in RFC 5545, whole days count on the wall clock and the rest is elapsed time. */
export function getReminderInstant(
  occurrence: Occurrence,
  minutesBefore: number,
  timeZone: string,
): Date {
  const isAllDay = occurrence.event.time.kind === 'allDay';
  const start = occurrence.startWallMinute + (isAllDay ? ALL_DAY_REMINDER_MINUTE_OF_DAY : 0);
  const elapsedMinutes = minutesBefore % MINUTES_PER_DAY;
  const instant = getWallInstant(start - (minutesBefore - elapsedMinutes), timeZone);
  return new Date(instant.getTime() - elapsedMinutes * MS_PER_MINUTE);
}

interface ReminderQuery {
  now: Date;
  end: Date;
  /** The number of notifications that the platform can hold. */
  capacity: number;
}

// The periods that are tried, in days, before all reminders up to `end` are listed.
const SHORT_PERIOD_DAYS = [1, 2, PRIORITY_DAYS];

function compareReminders(first: EventReminder, second: EventReminder): number {
  return first.instant.getTime() - second.instant.getTime();
}

/** Returns the series days of `event` whose reminders can fall in `range`. */
function getCandidateRange(event: CalendarEvent, { firstDay, lastDay }: DayRange): DayRange {
  const leadDays = Math.ceil(Math.max(...event.reminderMinutes) / MINUTES_PER_DAY);
  const shiftDays = event.time.kind === 'prayer' ? MAX_PRAYER_SHIFT_DAYS : 0;
  return { firstDay: firstDay - shiftDays, lastDay: lastDay + leadDays + shiftDays };
}

function createDayRange(now: Date, end: Date, { timeZone }: ExpansionContext): DayRange {
  return {
    firstDay: convertToEpochDay(getLocalDate(now, timeZone)),
    lastDay: convertToEpochDay(getLocalDate(end, timeZone)),
  };
}

function listCandidates(
  event: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): Occurrence[] {
  return listSeriesDays(event, getCandidateRange(event, range), context.hijriAdjustmentDays).map(
    (day) => createOccurrence(event, day, context),
  );
}

function listFutureReminders(
  occurrences: Occurrence[],
  now: Date,
  timeZone: string,
): EventReminder[] {
  return occurrences
    .flatMap((occurrence) =>
      occurrence.event.reminderMinutes.map((minutesBefore) => ({
        occurrence,
        minutesBefore,
        instant: getReminderInstant(occurrence, minutesBefore, timeZone),
      })),
    )
    .filter(({ instant }) => instant.getTime() > now.getTime());
}

/** Returns null unless the reminders of the priority days fill `capacity`. No later one then fits. */
function findSoonestReminders(
  events: CalendarEvent[],
  { now, capacity }: ReminderQuery,
  context: ExpansionContext,
): EventReminder[] | null {
  for (const dayCount of SHORT_PERIOD_DAYS) {
    const endMs = now.getTime() + dayCount * MS_PER_DAY;
    const range = createDayRange(now, new Date(endMs), context);
    const occurrences = events.flatMap((event) => listCandidates(event, range, context));
    const reminders = listFutureReminders(occurrences, now, context.timeZone).filter(
      ({ instant }) => instant.getTime() <= endMs,
    );
    if (reminders.length >= capacity) {
      return reminders.sort(compareReminders).slice(0, capacity);
    }
  }
  return null;
}

/**
 * Returns the reminders after `now` and up to `end`, and each event's next one however distant. In a
 * calendar so full that only its soonest reminders can be scheduled, returns just those.
 */
export function listEventReminders(
  allEvents: readonly CalendarEvent[],
  query: ReminderQuery,
  context: ExpansionContext,
): EventReminder[] {
  const { now, end } = query;
  const events = allEvents.filter(({ reminderMinutes }) => reminderMinutes.length > 0);
  const range = createDayRange(now, end, context);

  function listSeriesReminders(event: CalendarEvent): EventReminder[] {
    const laterDate = convertToIsoDate(getCandidateRange(event, range).lastDay + 1);
    const occurrences = [
      ...listCandidates(event, range, context),
      ...listNextOccurrences(event, laterDate, 1, context),
    ];
    return listFutureReminders(occurrences, now, context.timeZone)
      .sort(compareReminders)
      .filter(({ instant }, index) => index === 0 || instant.getTime() <= end.getTime());
  }

  return findSoonestReminders(events, query, context) ?? events.flatMap(listSeriesReminders);
}
