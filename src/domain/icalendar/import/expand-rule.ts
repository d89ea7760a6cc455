import { findMonthIndex, getMonthStart } from '../../calendar';
import { createRange, getModulo } from '../../math';
import { DAYS_PER_WEEK, getEpochWeekday, MONTHS_PER_YEAR } from '../../time';
import type { SourceRule } from '../parse/source-rule';

// The iterator of ical.js is not used: it reads a Hijri rule as Gregorian, and it never returns
// from a daily rule that no date satisfies.

/** Epoch days. `endDay` is exclusive. */
interface DaySpan {
  firstDay: number;
  endDay: number;
}

/** One day, week, month or year of a rule, with the days that its BY parts select. */
interface Period {
  firstDay: number;
  days: number[];
}

function getMonthSpan({ calendar }: SourceRule, monthIndex: number, monthCount = 1): DaySpan {
  return {
    firstDay: getMonthStart(monthIndex, calendar, 0),
    endDay: getMonthStart(monthIndex + monthCount, calendar, 0),
  };
}

function listDays({ firstDay, endDay }: DaySpan): number[] {
  return createRange(endDay - firstDay).map((index) => firstDay + index);
}

function matchesMonth({ months }: SourceRule, monthIndex: number): boolean {
  return months.length === 0 || months.includes((monthIndex % MONTHS_PER_YEAR) + 1);
}

/** An ordinal counts within `span`. */
function matchesWeekday({ weekdays }: SourceRule, day: number, span: DaySpan): boolean {
  return (
    weekdays.length === 0 ||
    weekdays.some(
      ({ weekday, ordinal }) =>
        weekday === getEpochWeekday(day) &&
        (ordinal === 0 ||
          ordinal === Math.floor((day - span.firstDay) / DAYS_PER_WEEK) + 1 ||
          ordinal === -Math.ceil((span.endDay - day) / DAYS_PER_WEEK)),
    )
  );
}

function resolveMonthDays({ monthDays, skip }: SourceRule, month: DaySpan): number[] {
  const replacements = { OMIT: [], BACKWARD: [month.endDay - 1], FORWARD: [month.endDay] };
  return monthDays
    .map((monthDay) => (monthDay < 0 ? month.endDay : month.firstDay - 1) + monthDay)
    .filter((day) => day >= month.firstDay)
    .flatMap((day) => (day < month.endDay ? [day] : replacements[skip]));
}

/** In a daily or weekly rule, BYMONTH and BYMONTHDAY only filter. */
function matchesMonthParts(rule: SourceRule, day: number): boolean {
  if (rule.months.length === 0 && rule.monthDays.length === 0) {
    return true;
  }
  const monthIndex = findMonthIndex(day, rule.calendar, 0);
  const monthDays = resolveMonthDays(rule, getMonthSpan(rule, monthIndex));
  return matchesMonth(rule, monthIndex) && (rule.monthDays.length === 0 || monthDays.includes(day));
}

function createDayPeriod(rule: SourceRule, firstDay: number, dayCount: number): Period {
  const span = { firstDay, endDay: firstDay + dayCount };
  const days = listDays(span).filter(
    (day) => matchesWeekday(rule, day, span) && matchesMonthParts(rule, day),
  );
  return { firstDay, days };
}

function createMonthPeriod(rule: SourceRule, firstMonthIndex: number, monthCount: number): Period {
  const span = getMonthSpan(rule, firstMonthIndex, monthCount);
  const days = createRange(monthCount)
    .filter((index) => matchesMonth(rule, firstMonthIndex + index))
    .flatMap((index) => {
      const month = getMonthSpan(rule, firstMonthIndex + index);
      const ordinalSpan = rule.months.length > 0 ? month : span;
      const monthDays = rule.monthDays.length > 0 ? resolveMonthDays(rule, month) : listDays(month);
      return monthDays.filter((day) => matchesWeekday(rule, day, ordinalSpan));
    });
  return {
    firstDay: span.firstDay,
    days: [...new Set(days)].sort((first, second) => first - second),
  };
}

function createPeriod(rule: SourceRule, startDay: number, periodIndex: number): Period {
  const offset = periodIndex * rule.interval;
  switch (rule.frequency) {
    case 'DAILY':
      return createDayPeriod(rule, startDay + offset, 1);
    case 'WEEKLY': {
      const dayOfWeek = getModulo(getEpochWeekday(startDay) - rule.weekStart, DAYS_PER_WEEK);
      return createDayPeriod(rule, startDay - dayOfWeek + offset * DAYS_PER_WEEK, DAYS_PER_WEEK);
    }
    case 'MONTHLY':
      return createMonthPeriod(rule, findMonthIndex(startDay, rule.calendar, 0) + offset, 1);
    case 'YEARLY': {
      const year = Math.floor(findMonthIndex(startDay, rule.calendar, 0) / MONTHS_PER_YEAR);
      return createMonthPeriod(rule, (year + offset) * MONTHS_PER_YEAR, MONTHS_PER_YEAR);
    }
  }
}

function selectSetPositions({ setPositions }: SourceRule, days: number[]): number[] {
  return days.filter(
    (_, index) =>
      setPositions.length === 0 ||
      setPositions.includes(index + 1) ||
      setPositions.includes(index - days.length),
  );
}

/** Yields the epoch days of a rule (RFC 5545, section 3.3.10) in order, ignoring COUNT and UNTIL. */
export function* expandRule(
  rule: SourceRule,
  startDay: number,
  lastDay: number,
): Generator<number, undefined> {
  let previousDay = startDay - 1;
  for (let periodIndex = 0; ; periodIndex += 1) {
    const period = createPeriod(rule, startDay, periodIndex);
    if (period.firstDay > lastDay) {
      return;
    }
    for (const day of selectSetPositions(rule, period.days)) {
      if (day > previousDay && day <= lastDay) {
        previousDay = day;
        yield day;
      }
    }
  }
}
