import { type CalendarSystem, findMonthIndex, getMonthStart, resolveEpochDay } from '../calendar';
import { getModulo } from '../math';
import { DAYS_PER_WEEK, getEpochWeekday, getMonthIndex, MONTHS_PER_YEAR } from '../time';
import { type CalendarEvent, LAST_ORDINAL, type Recurrence, type RecurrencePattern } from './event';

/** Epoch days, both included. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

/** Returns the first of `origin`, `origin + step`, `origin + 2 * step`… that is at least `minimum`. */
function advanceTo(minimum: number, origin: number, step: number): number {
  return origin + Math.max(Math.ceil((minimum - origin) / step), 0) * step;
}

/** Describes a daily or weekly rule as days at fixed offsets in a period of fixed length. */
function getDayCycle(
  recurrence: Recurrence,
  startDay: number,
): { originDay: number; periodDays: number; dayOffsets: number[] } {
  if (recurrence.frequency !== 'weekly') {
    return { originDay: startDay, periodDays: recurrence.interval, dayOffsets: [0] };
  }
  const getDayOffset = (weekday: number): number =>
    getModulo(weekday - recurrence.firstWeekday, DAYS_PER_WEEK);
  return {
    originDay: startDay - getDayOffset(getEpochWeekday(startDay)),
    periodDays: recurrence.interval * DAYS_PER_WEEK,
    dayOffsets: recurrence.weekdays.map(getDayOffset),
  };
}

function listDaysByCycle(
  { calendar, start, exceptions }: CalendarEvent,
  recurrence: Recurrence,
  range: DayRange,
  hijriAdjustmentDays: number,
): number[] {
  const startDay = resolveEpochDay(start, calendar, hijriAdjustmentDays);
  const firstDay = Math.max(range.firstDay, startDay);
  const { originDay, periodDays, dayOffsets } = getDayCycle(recurrence, startDay);
  const days: number[] = [];
  for (const dayOffset of dayOffsets) {
    const firstMatch = advanceTo(firstDay, originDay + dayOffset, periodDays);
    for (let day = firstMatch; day <= range.lastDay; day += periodDays) {
      days.push(day);
    }
  }
  if (dayOffsets.length > 1) {
    days.sort((first, second) => first - second);
  }
  if (exceptions.length === 0) {
    return days;
  }
  const deletedDays = new Set(
    exceptions.map((date) => resolveEpochDay(date, calendar, hijriAdjustmentDays)),
  );
  return days.filter((day) => !deletedDays.has(day));
}

export function getMonthRange(
  monthIndex: number,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): DayRange {
  return {
    firstDay: getMonthStart(monthIndex, calendar, hijriAdjustmentDays),
    lastDay: getMonthStart(monthIndex + 1, calendar, hijriAdjustmentDays) - 1,
  };
}

/** Returns the nth weekday of `month` if `pattern` names one, and otherwise the clamped `dayOfMonth`. */
export function findDayInMonth(
  pattern: RecurrencePattern | null,
  dayOfMonth: number,
  month: DayRange,
): number {
  if (pattern?.frequency !== 'monthlyByWeekday') {
    return Math.min(month.firstDay + dayOfMonth - 1, month.lastDay);
  }
  const weekStart =
    pattern.ordinal === LAST_ORDINAL
      ? month.lastDay + 1 - DAYS_PER_WEEK
      : month.firstDay + (pattern.ordinal - 1) * DAYS_PER_WEEK;
  return weekStart + getModulo(pattern.weekday - getEpochWeekday(weekStart), DAYS_PER_WEEK);
}

/**
 * A month holds at most one occurrence, so the month identifies it. The start and the exceptions
 * thus hold when the Hijri adjustment moves an nth weekday to another day of its month.
 */
function listDaysByMonth(
  { calendar, start, exceptions }: CalendarEvent,
  recurrence: Recurrence,
  { firstDay, lastDay }: DayRange,
  hijriAdjustmentDays: number,
): number[] {
  const step = recurrence.interval * (recurrence.frequency === 'yearly' ? MONTHS_PER_YEAR : 1);
  const firstIndex = advanceTo(
    findMonthIndex(firstDay, calendar, hijriAdjustmentDays),
    getMonthIndex(start.year, start.month),
    step,
  );
  const lastIndex = findMonthIndex(lastDay, calendar, hijriAdjustmentDays);
  const deletedIndexes = exceptions.map(({ year, month }) => getMonthIndex(year, month));
  const days: number[] = [];
  for (let monthIndex = firstIndex; monthIndex <= lastIndex; monthIndex += step) {
    const month = getMonthRange(monthIndex, calendar, hijriAdjustmentDays);
    const day = findDayInMonth(recurrence, start.day, month);
    if (day >= firstDay && day <= lastDay && !deletedIndexes.includes(monthIndex)) {
      days.push(day);
    }
  }
  return days;
}

/** Returns the start and the end of the rule, whatever is deleted. An endless rule ends at `Infinity`. */
export function getSeriesRange(
  { calendar, start, recurrence }: CalendarEvent,
  hijriAdjustmentDays: number,
): DayRange {
  const end = recurrence === null ? start : recurrence.until;
  const month = getMonthRange(
    getMonthIndex(start.year, start.month),
    calendar,
    hijriAdjustmentDays,
  );
  return {
    firstDay: findDayInMonth(recurrence, start.day, month),
    lastDay: end === null ? Infinity : resolveEpochDay(end, calendar, hijriAdjustmentDays),
  };
}

/**
 * Returns the epoch days in `range` to which the rule of `event` assigns an occurrence, ascending.
 * The cost does not depend on how long ago the series began.
 */
export function listSeriesDays(
  event: CalendarEvent,
  range: DayRange,
  hijriAdjustmentDays: number,
): number[] {
  const { calendar, recurrence } = event;
  if (recurrence === null) {
    const day = resolveEpochDay(event.start, calendar, hijriAdjustmentDays);
    return day >= range.firstDay && day <= range.lastDay ? [day] : [];
  }
  const { frequency, until } = recurrence;
  const untilDay = until ? resolveEpochDay(until, calendar, hijriAdjustmentDays) : Infinity;
  const boundedRange = { firstDay: range.firstDay, lastDay: Math.min(range.lastDay, untilDay) };
  return frequency === 'daily' || frequency === 'weekly'
    ? listDaysByCycle(event, recurrence, boundedRange, hijriAdjustmentDays)
    : listDaysByMonth(event, recurrence, boundedRange, hijriAdjustmentDays);
}
