import * as v from 'valibot';

import { type CalendarSystem, getDateFields } from '../../calendar';
import { MAX_RECURRENCE_INTERVAL } from '../../events';
import { getElement } from '../../math';
import {
  convertToIsoDate,
  getEpochWeekday,
  MINUTES_PER_HOUR,
  type Weekday,
  WEEKDAYS,
} from '../../time';
import { SkippedEventError } from '../errors';
import { WEEKDAY_CODES } from '../jcal';
import { parseTime, type SourceTime } from './source-time';

export interface RuleWeekday {
  weekday: Weekday;
  /** 2 is the second, -1 the last and 0 every such weekday. */
  ordinal: number;
}

/** An RRULE, with the parts that it leaves to DTSTART filled in. An empty list does not restrict. */
export interface SourceRule {
  frequency: RuleParts['freq'];
  calendar: CalendarSystem;
  interval: number;
  count: number | null;
  until: SourceTime | null;
  weekStart: Weekday;
  weekdays: RuleWeekday[];
  monthDays: number[];
  months: number[];
  setPositions: number[];
  /** RFC 7529: what replaces a day that the month lacks. */
  skip: RuleParts['skip'];
}

type RuleParts = v.InferOutput<typeof rulePartsSchema>;

const RSCALE_CALENDARS: Partial<Record<string, CalendarSystem>> = {
  GREGORIAN: 'gregorian',
  'ISLAMIC-UMALQURA': 'hijri',
};

// ical.js numbers the weekdays from 1, which is Sunday.
const ICAL_MONDAY = 2;

/** ical.js gives a part with one value as a scalar. */
function createListSchema<Item>(
  itemSchema: v.GenericSchema<Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.optional(
    v.pipe(
      v.unknown(),
      v.transform((value) => [value].flat()),
      v.array(itemSchema),
    ),
    [],
  );
}

// Strict, so that a part which is not understood, such as BYWEEKNO, is never ignored.
const rulePartsSchema = v.strictObject({
  freq: v.picklist(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
  rscale: v.optional(v.string()),
  interval: v.optional(v.pipe(v.number(), v.maxValue(MAX_RECURRENCE_INTERVAL)), 1),
  count: v.optional(v.pipe(v.number(), v.minValue(1))),
  until: v.optional(v.string()),
  wkst: v.optional(v.number(), ICAL_MONDAY),
  byday: createListSchema(v.string()),
  bymonthday: createListSchema(v.number()),
  bymonth: createListSchema(v.number()),
  bysetpos: createListSchema(v.number()),
  byhour: v.optional(v.number()),
  byminute: v.optional(v.number()),
  bysecond: v.optional(v.number()),
  skip: v.optional(v.picklist(['OMIT', 'BACKWARD', 'FORWARD']), 'OMIT'),
  // The key that a trailing semicolon produces.
  '': v.optional(v.undefined()),
});

export function parseRuleCalendar(rscale = 'GREGORIAN'): CalendarSystem {
  const calendar = RSCALE_CALENDARS[rscale.toUpperCase()];
  if (calendar === undefined) {
    throw new SkippedEventError('unsupportedCalendar', `RSCALE "${rscale}" is not supported`);
  }
  return calendar;
}

function parseWeekday(code: string): RuleWeekday {
  return {
    weekday: getElement(WEEKDAYS, WEEKDAY_CODES.indexOf(code.slice(-2))),
    ordinal: Number(code.slice(0, -2)),
  };
}

/** BYHOUR, BYMINUTE and BYSECOND are supported only where they repeat the time of DTSTART. */
function assertStartTime(parts: RuleParts, { minuteOfDay, second }: SourceTime): void {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  const { byhour = hour, byminute = minute, bysecond = second } = parts;
  if (byhour !== hour || byminute !== minute || bysecond !== second) {
    throw new SkippedEventError(
      'unsupportedRule',
      `RRULE must keep the time of DTSTART, received ${byhour}:${byminute}:${bysecond}`,
    );
  }
}

function applyStartDefaults(rule: SourceRule, startDay: number): SourceRule {
  if (rule.weekdays.length > 0) {
    return rule;
  }
  const { month, day } = getDateFields(convertToIsoDate(startDay), rule.calendar, 0);
  const monthDays = rule.monthDays.length > 0 ? rule.monthDays : [day];
  switch (rule.frequency) {
    case 'DAILY':
      return rule;
    case 'WEEKLY':
      return rule.monthDays.length > 0
        ? rule
        : { ...rule, weekdays: [{ weekday: getEpochWeekday(startDay), ordinal: 0 }] };
    case 'MONTHLY':
      return { ...rule, monthDays };
    case 'YEARLY':
      // With BYMONTHDAY alone, ical.js also takes the month of DTSTART. Other libraries take all 12.
      return { ...rule, monthDays, months: rule.months.length > 0 ? rule.months : [month] };
  }
}

/** Parses the jCal value of an RRULE. */
export function parseRule(value: unknown, start: SourceTime): SourceRule {
  const result = v.safeParse(rulePartsSchema, value);
  if (!result.success) {
    throw new SkippedEventError('unsupportedRule', `RRULE: ${v.summarize(result.issues)}`);
  }
  const parts = result.output;
  assertStartTime(parts, start);
  const rule = {
    frequency: parts.freq,
    calendar: parseRuleCalendar(parts.rscale),
    interval: parts.interval,
    count: parts.count ?? null,
    until: parts.until === undefined ? null : parseTime(parts.until, start.zone),
    weekStart: getElement(WEEKDAYS, parts.wkst - 1),
    weekdays: parts.byday.map(parseWeekday),
    monthDays: parts.bymonthday,
    months: parts.bymonth,
    setPositions: parts.bysetpos,
    skip: parts.skip,
  };
  return applyStartDefaults(rule, start.epochDay);
}
