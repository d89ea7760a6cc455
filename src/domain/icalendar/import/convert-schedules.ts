import { MAX_EPOCH_DAY } from '../../events';
import { getLocalDate } from '../../time';
import { SkippedEventError } from '../errors';
import type { SourceEvent } from '../parse/source-event';
import type { SourceRule } from '../parse/source-rule';
import type { SourceTime } from '../parse/source-time';
import { EXPLICIT_SERIES_YEARS, getPeriodEnd } from '../periods';
import type { SeriesLimits } from './clock-segments';
import { expandRule } from './expand-rule';
import type { ImportContext, Schedule, ScheduleConversion } from './import-plan';
import { convertRule, createOccurrenceSchedule } from './rule-schedules';
import { findExceptionDay, findLastDay } from './series-bounds';
import { convertSingleEvent, convertToWallMinute } from './single-schedule';

// Each year of splitting adds 2 to 4 series that the user must edit or delete separately.
const CLOCK_SPLIT_YEARS = 2;

function getSeriesLimits(
  rule: SourceRule,
  start: SourceTime,
  context: ImportContext,
): SeriesLimits {
  const today = getLocalDate(context.now, context.timeZone);
  const lastDay = findLastDay(rule, start);
  return {
    lastDay,
    lastExpandedDay: Math.min(lastDay, getPeriodEnd(start.epochDay, today, EXPLICIT_SERIES_YEARS)),
    lastSplitDay: getPeriodEnd(start.epochDay, today, CLOCK_SPLIT_YEARS),
  };
}

/** Returns DTSTART and each RDATE as single events, unless the rule gives or an exception deletes them. */
function listExtraSchedules(
  source: SourceEvent,
  lastRuleDay: number,
  excludedTimes: SourceTime[],
  timeZone: string,
): Schedule[] {
  const { start, rule, addedTimes } = source;
  function alignTime(time: SourceTime): SourceTime {
    const { day, isExact } = findExceptionDay(time, start);
    return isExact ? { ...start, epochDay: day } : time;
  }
  const times = [start, ...addedTimes.map(alignTime)];
  const timesByMinute = new Map(times.map((time) => [convertToWallMinute(time, timeZone), time]));
  const lastDay = times.reduce((last, { epochDay }) => Math.max(last, epochDay), start.epochDay);
  const ruleDays = rule ? expandRule(rule, start.epochDay, Math.min(lastDay, lastRuleDay)) : [];
  const ruleTimes = [...ruleDays].map((epochDay) => ({ ...start, epochDay }));
  for (const time of [...ruleTimes, ...excludedTimes.map(alignTime)]) {
    timesByMinute.delete(convertToWallMinute(time, timeZone));
  }
  return [...timesByMinute.values()].map((time) =>
    createOccurrenceSchedule(source, time, timeZone),
  );
}

function convertSeries(
  source: SourceEvent,
  excludedTimes: SourceTime[],
  context: ImportContext,
): ScheduleConversion {
  const { rule, start } = source;
  const { timeZone } = context;
  if (rule === null) {
    const schedules = listExtraSchedules(source, start.epochDay, excludedTimes, timeZone);
    return { schedules, changes: [] };
  }
  const limits = getSeriesLimits(rule, start, context);
  if (limits.lastDay < start.epochDay) {
    // Google leaves such a series when "this and following" is deleted from its first occurrence.
    throw new SkippedEventError('noOccurrence', 'UNTIL must not be before DTSTART');
  }
  const exceptions = excludedTimes.map((time) => findExceptionDay(time, start));
  const excludedDays = new Set(exceptions.map(({ day }) => day));
  const { schedules, changes } = convertRule({ ...limits, source, rule, excludedDays }, timeZone);
  const isExact = exceptions.every((exception) => exception.isExact);
  return {
    schedules: [
      ...schedules,
      ...listExtraSchedules(source, limits.lastDay, excludedTimes, timeZone),
    ],
    changes: isExact ? changes : [...changes, { kind: 'inexactException' }],
  };
}

/** Returns when `source` occurs, without the occurrences that start at `overriddenTimes`. */
export function convertSchedules(
  source: SourceEvent,
  overriddenTimes: SourceTime[],
  context: ImportContext,
): ScheduleConversion {
  if (source.start.epochDay > MAX_EPOCH_DAY) {
    throw new SkippedEventError('outOfRange', `DTSTART must be at most epoch day ${MAX_EPOCH_DAY}`);
  }
  const excludedTimes = [...source.excludedTimes, ...overriddenTimes];
  const isSeries = source.rule !== null || source.addedTimes.length + excludedTimes.length > 0;
  // Some programs copy the RRULE into an override.
  if (!isSeries || source.recurrenceId !== null) {
    return convertSingleEvent(source, context.timeZone);
  }
  const { schedules, changes } = convertSeries(source, excludedTimes, context);
  const isSplitByRule =
    schedules.length > 1 && changes.every(({ kind }) => kind !== 'splitByClock');
  return { schedules, changes: isSplitByRule ? [{ kind: 'splitByRule' }, ...changes] : changes };
}
