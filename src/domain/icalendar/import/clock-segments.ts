import type { DayRange } from '../../events';
import type { SourceRule } from '../parse/source-rule';
import { getSourceMinute, type SourceTime } from '../parse/source-time';
import { expandRule } from './expand-rule';
import { convertToWallMinute, isOnPhoneClock } from './single-schedule';

/** Epoch days on the clock of the series' DTSTART. */
export interface SeriesLimits {
  /** The last day that UNTIL and COUNT allow. */
  lastDay: number;
  /** The last day to which the rule is expanded. At most `lastDay`. */
  lastExpandedDay: number;
  /** The last day on which a new segment can begin. */
  lastSplitDay: number;
}

/** Consecutive occurrences of `rule` that start at one time on the phone's clock. */
export interface ClockSegment extends DayRange {
  rule: SourceRule;
  /** How far the phone's clock is ahead of the series' clock. */
  shiftMinutes: number;
  /** Some occurrence after `lastSplitDay` has another shift. */
  hasDrift: boolean;
}

/** Splits a series wherever daylight saving moves its zone against `timeZone`. */
export function listClockSegments(
  rule: SourceRule,
  start: SourceTime,
  { lastDay, lastExpandedDay, lastSplitDay }: SeriesLimits,
  timeZone: string,
): ClockSegment[] {
  const segments: ClockSegment[] = [];
  const hasConstantShift = isOnPhoneClock(start, timeZone);
  for (const day of expandRule(rule, start.epochDay, lastExpandedDay)) {
    const time = { ...start, epochDay: day };
    const shiftMinutes = convertToWallMinute(time, timeZone) - getSourceMinute(time);
    const segment = segments.at(-1);
    if (segment === undefined || (segment.shiftMinutes !== shiftMinutes && day <= lastSplitDay)) {
      segments.push({ rule, firstDay: day, lastDay: day, shiftMinutes, hasDrift: false });
    } else {
      segment.lastDay = day;
      segment.hasDrift = segment.shiftMinutes !== shiftMinutes;
    }
    if (hasConstantShift || segment?.hasDrift) {
      break;
    }
  }
  return segments.map((segment) =>
    segment === segments.at(-1) ? { ...segment, lastDay } : segment,
  );
}
