import * as v from 'valibot';

import type { CalendarSystem } from '../calendar';
import { titleSchema } from '../records';
import { type IsoDate, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time';
import { type EventTime, MAX_EVENT_DAYS, type RecurrencePattern } from './event';
import { notesSchema } from './event-schema';
import { getDurationMinutes } from './occurrence';
import { findFirstPatternDate } from './recurrence-patterns';

const DEFAULT_START_HOUR = 9;
const LAST_HOUR = 23;

export type PrayerEventTime = Extract<EventTime, { kind: 'prayer' }>;

export interface ClockRange {
  startMinuteOfDay: number;
  endMinuteOfDay: number;
  /** Days from the start date to the chosen end date. With 0, an earlier end means the next day. */
  endDayOffset: number;
}

/** The editor's form. It keeps the values of the time kinds that are not selected. */
export interface EventDraft extends ClockRange {
  title: string;
  notes: string;
  /** The event starts on the first date from this one that `pattern` includes. */
  date: IsoDate;
  isAllDay: boolean;
  timeKind: 'fixed' | 'prayer';
  prayerTime: PrayerEventTime;
  pattern: RecurrencePattern | null;
  calendar: CalendarSystem;
  interval: number;
  untilDate: IsoDate | null;
  reminderMinutes: number[];
}

export type DraftError =
  'emptyTitle' | 'longTitle' | 'longDuration' | 'untilBeforeStart' | 'longNotes';

export function createClockRange(startMinuteOfDay: number, durationMinutes: number): ClockRange {
  const endMinute = startMinuteOfDay + durationMinutes;
  return {
    startMinuteOfDay,
    endMinuteOfDay: endMinute % MINUTES_PER_DAY,
    endDayOffset: durationMinutes < MINUTES_PER_DAY ? 0 : Math.floor(endMinute / MINUTES_PER_DAY),
  };
}

export function isOvernight(range: ClockRange): boolean {
  return range.endDayOffset === 0 && range.endMinuteOfDay < range.startMinuteOfDay;
}

export function getClockRangeMinutes(range: ClockRange): number {
  const dayCount = isOvernight(range) ? 1 : range.endDayOffset;
  return dayCount * MINUTES_PER_DAY + range.endMinuteOfDay - range.startMinuteOfDay;
}

/** `currentMinuteOfDay` is null unless `date` is today; the event then starts at the next hour. */
export function createEmptyDraft(
  date: IsoDate,
  calendar: CalendarSystem,
  currentMinuteOfDay: number | null,
): EventDraft {
  const startHour =
    currentMinuteOfDay === null
      ? DEFAULT_START_HOUR
      : Math.min(Math.floor(currentMinuteOfDay / MINUTES_PER_HOUR) + 1, LAST_HOUR);
  return {
    ...createClockRange(startHour * MINUTES_PER_HOUR, MINUTES_PER_HOUR),
    title: '',
    notes: '',
    date,
    isAllDay: false,
    timeKind: 'fixed',
    prayerTime: { kind: 'prayer', prayer: 'asr', offsetMinutes: 30, durationMinutes: 60 },
    pattern: null,
    calendar,
    interval: 1,
    untilDate: null,
    reminderMinutes: [],
  };
}

export function getDraftTime(draft: EventDraft): EventTime {
  if (draft.isAllDay) {
    return { kind: 'allDay', dayCount: draft.endDayOffset + 1 };
  }
  if (draft.timeKind === 'prayer') {
    return draft.prayerTime;
  }
  const { startMinuteOfDay } = draft;
  return { kind: 'fixed', startMinuteOfDay, durationMinutes: getClockRangeMinutes(draft) };
}

export function getDraftStartDate(
  { pattern, date, calendar }: EventDraft,
  hijriAdjustmentDays: number,
): IsoDate {
  return findFirstPatternDate(pattern, { date, calendar, hijriAdjustmentDays });
}

/** Returns the errors in the order of the form's fields. */
export function validateDraft(draft: EventDraft, hijriAdjustmentDays: number): DraftError[] {
  const { title, notes, pattern, untilDate } = draft;
  const errors: DraftError[] = [];
  if (!v.safeParse(titleSchema, title).success) {
    errors.push(title.trim() === '' ? 'emptyTitle' : 'longTitle');
  }
  if (getDurationMinutes(getDraftTime(draft)) > MAX_EVENT_DAYS * MINUTES_PER_DAY) {
    errors.push('longDuration');
  }
  if (pattern && untilDate !== null && untilDate < getDraftStartDate(draft, hijriAdjustmentDays)) {
    errors.push('untilBeforeStart');
  }
  if (!v.is(notesSchema, notes)) {
    errors.push('longNotes');
  }
  return errors;
}
