import { resolveDateFields } from '../../calendar';
import {
  type CalendarEvent,
  createOccurrence,
  type ExpansionContext,
  getSeriesRange,
  listNextOccurrences,
  listSeriesDays,
  type Occurrence,
} from '../../events';
import { type Job, mapWithProgress } from '../../progress';
import {
  convertToEpochDay,
  convertToIsoDate,
  formatIsoDate,
  getLocalDate,
  isIsoDate,
} from '../../time';
import { createOccurrenceUid } from '../event-ids';
import type { JcalProperty } from '../jcal';
import { EXPLICIT_PRAYER_SERIES_YEARS, EXPLICIT_SERIES_YEARS, getPeriodEnd } from '../periods';
import { listAlarms, listRuleProperties, listTimeProperties } from './event-properties';
import {
  createTextProperty,
  createUtcProperty,
  writeCalendar,
  writeComponent,
} from './write-calendar';

/** What other calendars cannot repeat. */
export type ExplicitReason = 'prayerTime' | 'hijriRule' | 'monthEnd';

const COMMON_YEAR = 2001;
const FEBRUARY = 2;

/** Returns why a series is exported as separate dates, or null if it is exported as it is. */
export function getExplicitReason(event: CalendarEvent): ExplicitReason | null {
  const { calendar, recurrence, start, time } = event;
  if (recurrence === null) {
    return null;
  }
  if (time.kind === 'prayer') {
    return 'prayerTime';
  }
  const { frequency } = recurrence;
  if (frequency === 'daily' || frequency === 'weekly') {
    return null;
  }
  if (calendar === 'hijri') {
    return 'hijriRule';
  }
  const month = frequency === 'yearly' ? start.month : FEBRUARY;
  const isInEveryMonth = isIsoDate(formatIsoDate({ year: COMMON_YEAR, month, day: start.day }));
  return frequency === 'monthlyByWeekday' || isInEveryMonth ? null : 'monthEnd';
}

function writeEventComponent(
  event: CalendarEvent,
  uid: string,
  scheduleProperties: JcalProperty[],
  now: Date,
): string {
  const properties = [
    createTextProperty('uid', uid),
    createUtcProperty('dtstamp', now),
    createUtcProperty('last-modified', new Date(event.updatedAt)),
    createTextProperty('summary', event.title),
    ...(event.notes === '' ? [] : [createTextProperty('description', event.notes)]),
    ...scheduleProperties,
  ];
  return writeComponent(['vevent', properties, listAlarms(event)]);
}

function writeWithRule(event: CalendarEvent, context: ExpansionContext, now: Date): string[] {
  const firstDate = convertToIsoDate(getSeriesRange(event, context.hijriAdjustmentDays).firstDay);
  // DTSTART must be a date of the rule, even if that occurrence is deleted.
  return listNextOccurrences({ ...event, exceptions: [] }, firstDate, 1, context).map((first) => {
    const timeProperties = listTimeProperties(first, context.timeZone);
    const properties = [...timeProperties, ...listRuleProperties(event, context)];
    return writeEventComponent(event, event.id, properties, now);
  });
}

function listExplicitOccurrences(
  event: CalendarEvent,
  context: ExpansionContext,
  now: Date,
): Occurrence[] {
  const { hijriAdjustmentDays, timeZone } = context;
  const yearCount =
    event.time.kind === 'prayer' ? EXPLICIT_PRAYER_SERIES_YEARS : EXPLICIT_SERIES_YEARS;
  const startDate = resolveDateFields(event.start, event.calendar, hijriAdjustmentDays);
  const range = {
    firstDay: getSeriesRange(event, hijriAdjustmentDays).firstDay,
    lastDay: getPeriodEnd(convertToEpochDay(startDate), getLocalDate(now, timeZone), yearCount),
  };
  return listSeriesDays(event, range, hijriAdjustmentDays).map((day) =>
    createOccurrence(event, day, context),
  );
}

function writeOccurrences(event: CalendarEvent, context: ExpansionContext, now: Date): string[] {
  return listExplicitOccurrences(event, context, now).map((occurrence) => {
    const uid = createOccurrenceUid(event.id, occurrence.date);
    return writeEventComponent(event, uid, listTimeProperties(occurrence, context.timeZone), now);
  });
}

/** Returns the text of an iCalendar file with `events`. */
export function* exportEvents(
  events: readonly CalendarEvent[],
  context: ExpansionContext,
  now: Date,
): Job<string> {
  const eventTexts = yield* mapWithProgress(events, (event) =>
    getExplicitReason(event) === null
      ? writeWithRule(event, context, now)
      : writeOccurrences(event, context, now),
  );
  return writeCalendar(eventTexts.flat(), context.timeZone);
}
