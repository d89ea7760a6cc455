import {
  convertToEpochDay,
  convertToIsoDate,
  getLocalDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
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

/** Returns every reminder that can fall in `range`, and those of the next occurrence, by instant. */
function listCandidateReminders(
  event: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): EventReminder[] {
  const leadDays = Math.ceil(Math.max(...event.reminderMinutes) / MINUTES_PER_DAY);
  const firstDay = range.firstDay - MAX_PRAYER_SHIFT_DAYS;
  const lastDay = range.lastDay + leadDays + MAX_PRAYER_SHIFT_DAYS;
  return listSeriesDays(event, { firstDay, lastDay }, context.hijriAdjustmentDays)
    .map((day) => createOccurrence(event, day, context))
    .concat(listNextOccurrences(event, convertToIsoDate(lastDay + 1), 1, context))
    .flatMap((occurrence) =>
      event.reminderMinutes.map((minutesBefore) => ({
        occurrence,
        minutesBefore,
        instant: getReminderInstant(occurrence, minutesBefore, context.timeZone),
      })),
    )
    .sort((first, second) => first.instant.getTime() - second.instant.getTime());
}

/** Returns the reminders after `now` and up to `end`, and each event's next one however distant. */
export function listEventReminders(
  events: readonly CalendarEvent[],
  now: Date,
  end: Date,
  context: ExpansionContext,
): EventReminder[] {
  const range = {
    firstDay: convertToEpochDay(getLocalDate(now, context.timeZone)),
    lastDay: convertToEpochDay(getLocalDate(end, context.timeZone)),
  };
  return events
    .filter(({ reminderMinutes }) => reminderMinutes.length > 0)
    .flatMap((event) =>
      listCandidateReminders(event, range, context)
        .filter(({ instant }) => instant > now)
        .filter(({ instant }, index) => index === 0 || instant <= end),
    );
}
