import ICAL from 'ical.js';

import { resolveDateFields } from '../../calendar';
import {
  ALL_DAY_REMINDER_MINUTE_OF_DAY,
  type CalendarEvent,
  createOccurrence,
  type EventTime,
  type ExpansionContext,
  getSeriesRange,
  getWallDate,
  getWallInstant,
  listSeriesDays,
  type Occurrence,
  type Recurrence,
} from '../../events';
import { getElement } from '../../math';
import { convertToEpochDay, MS_PER_MINUTE, SECONDS_PER_MINUTE } from '../../time';
import { type JcalComponent, type JcalProperty, WEEKDAY_CODES } from '../jcal';
import { createTextProperty, createUtcProperty, ZERO_DURATION } from './write-calendar';

const LONGEST_MONTH_DAYS = 31;

/** A fixed time follows the phone's clock, which is a floating time. A prayer time is an instant. */
function createTimeProperty(
  name: string,
  wallMinute: number,
  { kind }: EventTime,
  timeZone: string,
): JcalProperty {
  switch (kind) {
    case 'allDay':
      return [name, {}, 'date', getWallDate(wallMinute)];
    case 'fixed': {
      const floatingTime = new Date(wallMinute * MS_PER_MINUTE).toISOString().replace(/\..*/, '');
      return [name, {}, 'date-time', floatingTime];
    }
    case 'prayer':
      return createUtcProperty(name, getWallInstant(wallMinute, timeZone));
  }
}

export function listTimeProperties(
  { event, startWallMinute, endWallMinute }: Occurrence,
  timeZone: string,
): JcalProperty[] {
  return [
    createTimeProperty('dtstart', startWallMinute, event.time, timeZone),
    // DTEND must be later than DTSTART.
    endWallMinute > startWallMinute
      ? createTimeProperty('dtend', endWallMinute, event.time, timeZone)
      : ZERO_DURATION,
  ];
}

function getRuleParts(recurrence: Recurrence): Record<string, unknown> {
  switch (recurrence.frequency) {
    case 'daily':
      return { freq: 'DAILY' };
    case 'weekly':
      return {
        freq: 'WEEKLY',
        byday: recurrence.weekdays.map((weekday) => WEEKDAY_CODES[weekday]),
        wkst: WEEKDAY_CODES[recurrence.firstWeekday],
      };
    case 'monthlyByDay':
      return { freq: 'MONTHLY' };
    case 'monthlyByWeekday':
      return {
        freq: 'MONTHLY',
        byday: `${recurrence.ordinal}${getElement(WEEKDAY_CODES, recurrence.weekday)}`,
      };
    case 'yearly':
      return { freq: 'YEARLY' };
  }
}

function listDeletedDays(event: CalendarEvent, hijriAdjustmentDays: number): number[] {
  const { firstDay } = getSeriesRange(event, hijriAdjustmentDays);
  // A monthly series matches an exception by month, so the range extends to that month's end.
  const lastDay = event.exceptions
    .map((date) => ({ ...date, day: LONGEST_MONTH_DAYS }))
    .map((date) => convertToEpochDay(resolveDateFields(date, event.calendar, hijriAdjustmentDays)))
    .reduce((latestDay, day) => Math.max(latestDay, day), firstDay);
  const range = { firstDay, lastDay };
  const keptDays = new Set(listSeriesDays(event, range, hijriAdjustmentDays));
  return listSeriesDays({ ...event, exceptions: [] }, range, hijriAdjustmentDays).filter(
    (day) => !keptDays.has(day),
  );
}

/** Returns the RRULE and each EXDATE. */
export function listRuleProperties(
  event: CalendarEvent,
  context: ExpansionContext,
): JcalProperty[] {
  const { calendar, recurrence, time } = event;
  const { hijriAdjustmentDays, timeZone } = context;
  if (recurrence === null) {
    return [];
  }
  const ruleParts = getRuleParts(recurrence);
  ruleParts.interval = recurrence.interval;
  if (recurrence.until !== null) {
    const untilDate = resolveDateFields(recurrence.until, calendar, hijriAdjustmentDays);
    ruleParts.until = time.kind === 'allDay' ? untilDate : `${untilDate}T23:59:59`;
  }
  const excludedDates = listDeletedDays(event, hijriAdjustmentDays)
    .map((day) => createOccurrence(event, day, context).startWallMinute)
    .map((wallMinute) => createTimeProperty('exdate', wallMinute, time, timeZone));
  return [['rrule', {}, 'recur', ruleParts], ...excludedDates];
}

export function listAlarms({ reminderMinutes, time, title }: CalendarEvent): JcalComponent[] {
  const originMinutes = time.kind === 'allDay' ? ALL_DAY_REMINDER_MINUTE_OF_DAY : 0;
  return reminderMinutes.map((minutesBefore) => {
    const offset = ICAL.Duration.fromSeconds((originMinutes - minutesBefore) * SECONDS_PER_MINUTE);
    const properties: JcalProperty[] = [
      createTextProperty('action', 'DISPLAY'),
      createTextProperty('description', title),
      ['trigger', {}, 'duration', offset.toString()],
    ];
    return ['valarm', properties, []];
  });
}
