import { type CalendarSystem, findMonthIndex } from '../calendar';
import { getElement, getModulo } from '../math';
import {
  addDays,
  convertToEpochDay,
  convertToIsoDate,
  DAYS_PER_WEEK,
  getWeekday,
  type IsoDate,
  type Weekday,
} from '../time';
import {
  LAST_ORDINAL,
  type RecurrencePattern,
  WEEKDAY_ORDINALS,
  type WeekdayOrdinal,
} from './event';
import { findDayInMonth, getMonthRange } from './series-days';

/** A date, and the calendar whose months a pattern counts in. */
export interface PatternAnchor {
  date: IsoDate;
  calendar: CalendarSystem;
  hijriAdjustmentDays: number;
}

/** A fifth weekday is always the last. A fourth that is also the last is so only if `prefersLast`. */
function getWeekdayOrdinal(
  { date, calendar, hijriAdjustmentDays }: PatternAnchor,
  prefersLast: boolean,
): WeekdayOrdinal {
  const day = convertToEpochDay(date);
  const monthIndex = findMonthIndex(day, calendar, hijriAdjustmentDays);
  const { firstDay, lastDay } = getMonthRange(monthIndex, calendar, hijriAdjustmentDays);
  return prefersLast && lastDay - day < DAYS_PER_WEEK
    ? LAST_ORDINAL
    : getElement(WEEKDAY_ORDINALS, Math.floor((day - firstDay) / DAYS_PER_WEEK));
}

/** Returns the pattern of `frequency` that includes the anchor's date. */
export function createPattern(
  frequency: RecurrencePattern['frequency'],
  anchor: PatternAnchor,
  firstWeekday: Weekday,
): RecurrencePattern {
  const weekday = getWeekday(anchor.date);
  if (frequency === 'weekly') {
    return { frequency, weekdays: [weekday], firstWeekday };
  }
  if (frequency === 'monthlyByWeekday') {
    return { frequency, ordinal: getWeekdayOrdinal(anchor, false), weekday };
  }
  return { frequency };
}

/** Returns the pattern nearest to `pattern` that includes the anchor's date. */
export function movePattern(pattern: RecurrencePattern, anchor: PatternAnchor): RecurrencePattern {
  const weekday = getWeekday(anchor.date);
  if (pattern.frequency === 'weekly' && !pattern.weekdays.includes(weekday)) {
    const keptWeekdays = pattern.weekdays.length > 1 ? pattern.weekdays : [];
    return { ...pattern, weekdays: [...keptWeekdays, weekday] };
  }
  if (pattern.frequency === 'monthlyByWeekday') {
    const ordinal = getWeekdayOrdinal(anchor, pattern.ordinal === LAST_ORDINAL);
    return { ...pattern, ordinal, weekday };
  }
  return pattern;
}

/** Returns the first date from the anchor's that `pattern` includes. */
export function findFirstPatternDate(
  pattern: RecurrencePattern | null,
  { date, calendar, hijriAdjustmentDays }: PatternAnchor,
): IsoDate {
  if (pattern?.frequency === 'weekly') {
    const dayCounts = pattern.weekdays.map((weekday) =>
      getModulo(weekday - getWeekday(date), DAYS_PER_WEEK),
    );
    return addDays(date, Math.min(...dayCounts));
  }
  if (pattern?.frequency !== 'monthlyByWeekday') {
    return date;
  }
  const day = convertToEpochDay(date);
  const monthIndex = findMonthIndex(day, calendar, hijriAdjustmentDays);
  const findMatch = (index: number): number =>
    findDayInMonth(pattern, 1, getMonthRange(index, calendar, hijriAdjustmentDays));
  const match = findMatch(monthIndex);
  return convertToIsoDate(match >= day ? match : findMatch(monthIndex + 1));
}
