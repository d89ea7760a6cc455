import type { CalendarSystem } from '../calendar';
import type { PrayerTimeName } from '../prayer';
import type { OrganizerRecord } from '../records';
import { type DateFields, MINUTES_PER_DAY, type Weekday } from '../time';

export const MAX_NOTES_LENGTH = 20_000;
export const MAX_EVENT_DAYS = 366;
export const MAX_RECURRENCE_INTERVAL = 999;
export const MAX_PRAYER_OFFSET_MINUTES = 180;
export const MAX_REMINDER_COUNT = 3;
export const MAX_REMINDER_MINUTES = 28 * MINUTES_PER_DAY;

export const LAST_ORDINAL = -1;
export const WEEKDAY_ORDINALS = [1, 2, 3, 4, LAST_ORDINAL] as const;

export type WeekdayOrdinal = (typeof WEEKDAY_ORDINALS)[number];

/** Times and durations are on the wall clock of the phone's zone. */
export type EventTime =
  | { kind: 'allDay'; dayCount: number }
  | { kind: 'fixed'; startMinuteOfDay: number; durationMinutes: number }
  | { kind: 'prayer'; prayer: PrayerTimeName; offsetMinutes: number; durationMinutes: number };

export type RecurrencePattern =
  | { frequency: 'daily' | 'monthlyByDay' | 'yearly' }
  // `firstWeekday` is the WKST of RFC 5545. It matters only with an interval above 1.
  | { frequency: 'weekly'; weekdays: Weekday[]; firstWeekday: Weekday }
  | { frequency: 'monthlyByWeekday'; ordinal: WeekdayOrdinal; weekday: Weekday };

export type Recurrence = RecurrencePattern & {
  interval: number;
  /** The last date on which an occurrence can start, in the event's calendar. */
  until: DateFields | null;
};

export interface CalendarEvent extends OrganizerRecord {
  notes: string;
  /**
   * The calendar of `start`, `exceptions` and the recurrence. A weekly series is always Gregorian,
   * so that the Hijri adjustment cannot move it off its weekday.
   */
  calendar: CalendarSystem;
  /**
   * The date of the first occurrence. In a `monthlyByDay` or `yearly` series, `day` can exceed the
   * month's length. A `monthlyByWeekday` series uses only the year and the month.
   */
  start: DateFields;
  time: EventTime;
  recurrence: Recurrence | null;
  /** The dates of the deleted occurrences. A monthly or yearly series matches them by month. */
  exceptions: DateFields[];
  /** Each reminder's minutes before the start. */
  reminderMinutes: number[];
}
