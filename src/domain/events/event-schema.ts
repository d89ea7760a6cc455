import * as v from 'valibot';

import type { CalendarSystem } from '../calendar';
import { createIntegerSchema } from '../math';
import { PRAYER_TIME_NAMES } from '../prayer';
import { RECORD_SCHEMA_ENTRIES } from '../records';
import {
  convertToEpochDay,
  type DateFields,
  isIsoDate,
  MINUTES_PER_DAY,
  MONTHS_PER_YEAR,
  parseIsoDate,
  WEEKDAYS,
} from '../time';
import {
  type CalendarEvent,
  MAX_EVENT_DAYS,
  MAX_NOTES_LENGTH,
  MAX_PRAYER_OFFSET_MINUTES,
  MAX_RECURRENCE_INTERVAL,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_MINUTES,
  type Recurrence,
  WEEKDAY_ORDINALS,
} from './event';

export const DATE_LIMITS = {
  gregorian: { minYear: 1600, maxYear: 2999, maxDay: 31 },
  hijri: { minYear: 1008, maxYear: 2452, maxDay: 30 },
} satisfies Record<CalendarSystem, object>;

/** The last day on which an event can start. */
export const MAX_EPOCH_DAY = convertToEpochDay(`${DATE_LIMITS.gregorian.maxYear}-12-31`);

/** Returns whether `text` is an ISO date on which an event can start. */
export function isEventDate(text: string): boolean {
  const { minYear, maxYear } = DATE_LIMITS.gregorian;
  const { year } = parseIsoDate(text);
  return isIsoDate(text) && year >= minYear && year <= maxYear;
}

function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

export const notesSchema = v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH));

const weekdaySchema = v.picklist(WEEKDAYS);
const durationSchema = createIntegerSchema(0, MAX_EVENT_DAYS * MINUTES_PER_DAY);

const timeSchema = v.variant('kind', [
  v.object({ kind: v.literal('allDay'), dayCount: createIntegerSchema(1, MAX_EVENT_DAYS) }),
  v.object({
    kind: v.literal('fixed'),
    startMinuteOfDay: createIntegerSchema(0, MINUTES_PER_DAY - 1),
    durationMinutes: durationSchema,
  }),
  v.object({
    kind: v.literal('prayer'),
    prayer: v.picklist(PRAYER_TIME_NAMES),
    offsetMinutes: createIntegerSchema(-MAX_PRAYER_OFFSET_MINUTES, MAX_PRAYER_OFFSET_MINUTES),
    durationMinutes: durationSchema,
  }),
]);

const remindersSchema = v.pipe(
  v.array(createIntegerSchema(0, MAX_REMINDER_MINUTES)),
  v.transform(removeDuplicates),
  v.maxLength(MAX_REMINDER_COUNT),
);

function createRecurrenceSchema(
  dateSchema: v.GenericSchema<DateFields>,
): v.GenericSchema<unknown, Recurrence> {
  const entries = {
    interval: createIntegerSchema(1, MAX_RECURRENCE_INTERVAL),
    until: v.nullable(dateSchema),
  };
  return v.variant('frequency', [
    v.object({ ...entries, frequency: v.picklist(['daily', 'monthlyByDay', 'yearly']) }),
    v.object({
      ...entries,
      frequency: v.literal('weekly'),
      weekdays: v.pipe(v.array(weekdaySchema), v.nonEmpty(), v.transform(removeDuplicates)),
      firstWeekday: weekdaySchema,
    }),
    v.object({
      ...entries,
      frequency: v.literal('monthlyByWeekday'),
      ordinal: v.picklist(WEEKDAY_ORDINALS),
      weekday: weekdaySchema,
    }),
  ]);
}

function createEventSchema(calendar: CalendarSystem): v.GenericSchema<unknown, CalendarEvent> {
  const { minYear, maxYear, maxDay } = DATE_LIMITS[calendar];
  const dateSchema = v.object({
    year: createIntegerSchema(minYear, maxYear),
    month: createIntegerSchema(1, MONTHS_PER_YEAR),
    day: createIntegerSchema(1, maxDay),
  });
  return v.pipe(
    v.object({
      ...RECORD_SCHEMA_ENTRIES,
      notes: notesSchema,
      calendar: v.literal(calendar),
      start: dateSchema,
      time: timeSchema,
      recurrence: v.nullable(createRecurrenceSchema(dateSchema)),
      exceptions: v.array(dateSchema),
      reminderMinutes: remindersSchema,
    }),
    v.check(
      ({ recurrence }) => calendar === 'gregorian' || recurrence?.frequency !== 'weekly',
      'calendar must be "gregorian" in a weekly series',
    ),
  );
}

const gregorianEventSchema = createEventSchema('gregorian');
const hijriEventSchema = createEventSchema('hijri');
const hijriInputSchema = v.object({ calendar: v.literal('hijri') });

export const eventSchema: v.GenericSchema<unknown, CalendarEvent> = v.lazy((input) =>
  v.is(hijriInputSchema, input) ? hijriEventSchema : gregorianEventSchema,
);
