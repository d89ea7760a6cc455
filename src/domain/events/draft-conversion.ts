import { type CalendarSystem, getDateFields, resolveDateFields } from '../calendar';
import { convertToEpochDay, convertToIsoDate, type DateFields, type IsoDate } from '../time';
import type { CalendarEvent, EventTime } from './event';
import {
  createClockRange,
  createEmptyDraft,
  type EventDraft,
  getDraftStartDate,
  getDraftTime,
} from './event-draft';
import { getSeriesRange, listSeriesDays } from './series-days';

export type RecordMetadata = Pick<CalendarEvent, 'id' | 'createdAt' | 'updatedAt'>;

function getTimeFields(time: EventTime): Partial<EventDraft> {
  switch (time.kind) {
    case 'allDay':
      return { isAllDay: true, endDayOffset: time.dayCount - 1 };
    case 'fixed':
      return createClockRange(time.startMinuteOfDay, time.durationMinutes);
    case 'prayer':
      return { timeKind: 'prayer', prayerTime: time };
  }
}

/** A single event and a weekly series are the same in both calendars. */
export function dependsOnCalendar(pattern: EventDraft['pattern']): boolean {
  return pattern !== null && pattern.frequency !== 'weekly';
}

/** `defaultCalendar` applies if the user gives `event` a pattern that depends on the calendar. */
export function convertToDraft(
  event: CalendarEvent,
  defaultCalendar: CalendarSystem,
  hijriAdjustmentDays: number,
): EventDraft {
  const { title, notes, calendar, recurrence, reminderMinutes } = event;
  const date = convertToIsoDate(getSeriesRange(event, hijriAdjustmentDays).firstDay);
  const until = recurrence?.until;
  return {
    ...createEmptyDraft(date, dependsOnCalendar(recurrence) ? calendar : defaultCalendar, null),
    ...getTimeFields(event.time),
    title,
    notes,
    pattern: recurrence,
    interval: recurrence?.interval ?? 1,
    untilDate: until ? resolveDateFields(until, calendar, hijriAdjustmentDays) : null,
    reminderMinutes,
  };
}

export function convertToEvent(
  draft: EventDraft,
  metadata: RecordMetadata,
  hijriAdjustmentDays: number,
): CalendarEvent {
  const { pattern, interval, untilDate } = draft;
  const calendar = dependsOnCalendar(pattern) ? draft.calendar : 'gregorian';
  const getFields = (date: IsoDate): DateFields =>
    getDateFields(date, calendar, hijriAdjustmentDays);
  const until = untilDate === null ? null : getFields(untilDate);
  return {
    ...metadata,
    title: draft.title.trim(),
    notes: draft.notes.trim(),
    calendar,
    start: getFields(getDraftStartDate(draft, hijriAdjustmentDays)),
    time: getDraftTime(draft),
    recurrence: pattern && { ...pattern, interval, until },
    exceptions: [],
    reminderMinutes: draft.reminderMinutes,
  };
}

/** Returns the deleted dates of `original` on which `edited` has an occurrence. */
function convertExceptions(
  original: CalendarEvent,
  edited: CalendarEvent,
  hijriAdjustmentDays: number,
): DateFields[] {
  return original.exceptions
    .map((fields) => resolveDateFields(fields, original.calendar, hijriAdjustmentDays))
    .map(convertToEpochDay)
    .flatMap((day) => listSeriesDays(edited, { firstDay: day, lastDay: day }, hijriAdjustmentDays))
    .map((day) => getDateFields(convertToIsoDate(day), edited.calendar, hijriAdjustmentDays));
}

/** Returns `original` as `draft` edits it, with what the form does not show. */
export function applyDraft(
  original: CalendarEvent,
  draft: EventDraft,
  updatedAt: number,
  hijriAdjustmentDays: number,
): CalendarEvent {
  const { id, createdAt, calendar, recurrence, exceptions } = original;
  const edited = convertToEvent(draft, { id, createdAt, updatedAt }, hijriAdjustmentDays);
  if (edited.calendar !== calendar || edited.recurrence?.frequency !== recurrence?.frequency) {
    return { ...edited, exceptions: convertExceptions(original, edited, hijriAdjustmentDays) };
  }
  const getStartDay = (event: CalendarEvent): number =>
    getSeriesRange(event, hijriAdjustmentDays).firstDay;
  // The form shows day 31 of a shorter month as that month's last day.
  const { start } = getStartDay(edited) === getStartDay(original) ? original : edited;
  return { ...edited, start, exceptions };
}
