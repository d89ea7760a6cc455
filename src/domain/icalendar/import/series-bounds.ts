import { MAX_EPOCH_DAY } from '../../events';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../time';
import type { SourceRule } from '../parse/source-rule';
import { countElapsedMinutes, getSourceMinute, type SourceTime } from '../parse/source-time';
import { expandRule } from './expand-rule';

// Every day in this module is an epoch day on the clock of the series' DTSTART.

// New Zealand's summer time. The 24 hours below it reach to Hawaii.
const MAX_UTC_OFFSET_MINUTES = 13 * MINUTES_PER_HOUR;
const LAST_SECOND = 59;

/**
 * An all-day series has no zone, yet Outlook names one of its dates by the UTC time of the local
 * midnight, and other programs by that of the local 23:59:59.
 */
function findAllDayDate(time: SourceTime): number {
  if (time.kind !== 'utc') {
    return time.epochDay;
  }
  const minutesAfterMidnight = time.second === LAST_SECOND ? MINUTES_PER_DAY - 1 : 0;
  const midnightMinute = getSourceMinute(time) - minutesAfterMidnight;
  return Math.floor((midnightMinute + MAX_UTC_OFFSET_MINUTES) / MINUTES_PER_DAY);
}

/** Returns the day whose occurrence would start nearest to `time`, and by how much `time` is later. */
function findNearestDay(time: SourceTime, start: SourceTime): { day: number; lagMinutes: number } {
  if (start.kind === 'date' || time.kind === 'date') {
    return { day: findAllDayDate(time), lagMinutes: 0 };
  }
  const day = start.epochDay + Math.round(countElapsedMinutes(start, time) / MINUTES_PER_DAY);
  return { day, lagMinutes: countElapsedMinutes({ ...start, epochDay: day }, time) };
}

/** Resolves an EXDATE or a RECURRENCE-ID. One that misses the series' time is taken by its date. */
export function findExceptionDay(
  time: SourceTime,
  start: SourceTime,
): { day: number; isExact: boolean } {
  const { day, lagMinutes } = findNearestDay(time, start);
  return lagMinutes === 0 ? { day, isExact: true } : { day: time.epochDay, isExact: false };
}

function findUntilDay({ until }: SourceRule, start: SourceTime): number {
  if (until === null) {
    return MAX_EPOCH_DAY;
  }
  const { day, lagMinutes } = findNearestDay(until, start);
  return Math.min(lagMinutes < 0 ? day - 1 : day, MAX_EPOCH_DAY);
}

/** Returns the last day that UNTIL and COUNT allow, or `MAX_EPOCH_DAY` if the series never ends. */
export function findLastDay(rule: SourceRule, start: SourceTime): number {
  const untilDay = findUntilDay(rule, start);
  if (rule.count === null) {
    return untilDay;
  }
  // DTSTART is the first occurrence even if the rule does not match it.
  let remainingCount = rule.count - 1;
  if (remainingCount === 0) {
    return start.epochDay;
  }
  for (const day of expandRule(rule, start.epochDay, untilDay)) {
    remainingCount -= day > start.epochDay ? 1 : 0;
    if (remainingCount === 0) {
      return day;
    }
  }
  return untilDay;
}
