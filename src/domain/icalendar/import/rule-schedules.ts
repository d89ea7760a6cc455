import { getDateFields } from '../../calendar';
import { getWallDay, MAX_EPOCH_DAY } from '../../events';
import { convertToIsoDate, type DateFields } from '../../time';
import type { SourceEvent } from '../parse/source-event';
import type { SourceRule } from '../parse/source-rule';
import { getSourceMinute, type SourceTime } from '../parse/source-time';
import { type ClockSegment, listClockSegments, type SeriesLimits } from './clock-segments';
import { expandRule } from './expand-rule';
import type { ImportChange, Schedule, ScheduleConversion } from './import-plan';
import { convertToWallMinute, createSingleSchedule, getSourceDuration } from './single-schedule';
import { SHORTEST_MONTH_DAYS, splitRule, translateRule } from './translate-rule';

/** A recurring VEVENT. Its days are epoch days on the clock of its DTSTART. */
interface SourceSeries extends SeriesLimits {
  source: SourceEvent;
  rule: SourceRule;
  excludedDays: ReadonlySet<number>;
}

export function createOccurrenceSchedule(
  source: SourceEvent,
  start: SourceTime,
  timeZone: string,
): Schedule {
  const wallMinute = convertToWallMinute(start, timeZone);
  return createSingleSchedule(source, wallMinute, getSourceDuration(source));
}

/** RFC 5545 omits a month that lacks the rule's day. Returns the days that the app would use there. */
function listClampedDays(
  { rule, firstDay, lastDay }: ClockSegment,
  series: SourceSeries,
): number[] {
  if (rule.monthDays.every((day) => day <= SHORTEST_MONTH_DAYS)) {
    return [];
  }
  const endDay = Math.min(lastDay, series.lastExpandedDay);
  const ruleDays = new Set(expandRule(rule, firstDay, endDay));
  return [...expandRule({ ...rule, skip: 'BACKWARD' }, firstDay, endDay)].filter(
    (day) => !ruleDays.has(day),
  );
}

/** The app matches an exception by month, so one on a day without an occurrence must be left out. */
function listExcludedOccurrences(
  { rule, firstDay, lastDay }: ClockSegment,
  excludedDays: ReadonlySet<number>,
): number[] {
  const lastExcludedDay = [...excludedDays].reduce((last, day) => Math.max(last, day), firstDay);
  return [...expandRule(rule, firstDay, Math.min(lastDay, lastExcludedDay))].filter((day) =>
    excludedDays.has(day),
  );
}

/** Returns null if the app has no rule for the segment. */
function createSegmentSchedule(segment: ClockSegment, series: SourceSeries): Schedule | null {
  const { rule, firstDay, lastDay, shiftMinutes } = segment;
  const { source, excludedDays } = series;
  const wallMinute = getSourceMinute({ ...source.start, epochDay: firstDay }) + shiftMinutes;
  const dayShift = getWallDay(wallMinute) - firstDay;
  const translation = translateRule(rule, dayShift);
  if (translation === null) {
    return null;
  }
  const { pattern, interval, monthDay } = translation;
  const countsMonths = pattern.frequency !== 'daily' && pattern.frequency !== 'weekly';
  const calendar = countsMonths ? rule.calendar : 'gregorian';
  const convertDay = (day: number): DateFields =>
    getDateFields(convertToIsoDate(day + dayShift), calendar, 0);
  const start = convertDay(firstDay);
  return {
    calendar,
    start: { ...start, day: monthDay ?? start.day },
    time: createSingleSchedule(source, wallMinute, getSourceDuration(source)).time,
    recurrence: {
      ...pattern,
      interval,
      until: lastDay === MAX_EPOCH_DAY ? null : convertDay(lastDay),
    },
    exceptions: [
      ...listExcludedOccurrences(segment, excludedDays),
      ...listClampedDays(segment, series),
    ].map(convertDay),
  };
}

function convertToSingleEvents(series: SourceSeries, timeZone: string): ScheduleConversion {
  const { source, rule, excludedDays, lastDay, lastExpandedDay } = series;
  const schedules = [...expandRule(rule, source.start.epochDay, lastExpandedDay)]
    .filter((day) => !excludedDays.has(day))
    .map((epochDay) => createOccurrenceSchedule(source, { ...source.start, epochDay }, timeZone));
  const lastExactDate = convertToIsoDate(lastExpandedDay);
  return {
    schedules,
    changes: lastDay > lastExpandedDay ? [{ kind: 'endsEarly', lastExactDate }] : [],
  };
}

function listSegmentChanges(segments: ClockSegment[], series: SourceSeries): ImportChange[] {
  const { lastDay, lastExpandedDay, lastSplitDay } = series;
  const changes: ImportChange[] = [];
  if (new Set(segments.map(({ shiftMinutes }) => shiftMinutes)).size > 1) {
    changes.push({ kind: 'splitByClock' });
  }
  if (segments.some(({ hasDrift }) => hasDrift)) {
    changes.push({ kind: 'clockDrift', lastExactDate: convertToIsoDate(lastSplitDay) });
  }
  const isClamped = (segment: ClockSegment): boolean => listClampedDays(segment, series).length > 0;
  if (lastDay > lastExpandedDay && segments.some(isClamped)) {
    changes.push({ kind: 'clampsMonthEnd', lastExactDate: convertToIsoDate(lastExpandedDay) });
  }
  return changes;
}

/** Converts an RRULE to one or more of the app's series, or to single events if it has no such rule. */
export function convertRule(series: SourceSeries, timeZone: string): ScheduleConversion {
  const segments = splitRule(series.rule).flatMap((rule) =>
    listClockSegments(rule, series.source.start, series, timeZone),
  );
  const schedules = segments.map((segment) => createSegmentSchedule(segment, series));
  return schedules.length > 0 && schedules.every((schedule) => schedule !== null)
    ? { schedules, changes: listSegmentChanges(segments, series) }
    : convertToSingleEvents(series, timeZone);
}
