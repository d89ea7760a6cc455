import {
  DATE_LIMITS,
  MAX_RECURRENCE_INTERVAL,
  type RecurrencePattern,
  WEEKDAY_ORDINALS,
} from '../../events';
import { getElement, getModulo } from '../../math';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR, type Weekday, WEEKDAYS } from '../../time';
import type { SourceRule } from '../parse/source-rule';

export interface TranslatedRule {
  pattern: RecurrencePattern;
  interval: number;
  /** The day of a series by month day, which can exceed the length of its first month. */
  monthDay?: number;
}

export const SHORTEST_MONTH_DAYS = 28;

function getOnlyElement<Element>(elements: Element[]): Element | undefined {
  return elements.length === 1 ? elements[0] : undefined;
}

function translateDayRule(rule: SourceRule, dayShift: number): TranslatedRule | null {
  const { frequency, interval, weekdays } = rule;
  if (rule.months.length + rule.monthDays.length + rule.setPositions.length > 0) {
    return null;
  }
  if (weekdays.length === 0) {
    return { pattern: { frequency: 'daily' }, interval };
  }
  if ((frequency === 'DAILY' && interval > 1) || weekdays.some(({ ordinal }) => ordinal !== 0)) {
    return null;
  }
  const shiftWeekday = (weekday: Weekday): Weekday =>
    getElement(WEEKDAYS, getModulo(weekday + dayShift, DAYS_PER_WEEK));
  return {
    pattern: {
      frequency: 'weekly',
      weekdays: weekdays.map(({ weekday }) => shiftWeekday(weekday)),
      firstWeekday: shiftWeekday(rule.weekStart),
    },
    interval,
  };
}

function translateWeekdayRule(rule: SourceRule): TranslatedRule | null {
  const ruleWeekday = getOnlyElement(rule.weekdays);
  if (ruleWeekday === undefined || rule.monthDays.length > 0) {
    return null;
  }
  // Outlook writes the second Tuesday as BYDAY=TU;BYSETPOS=2.
  const position = getOnlyElement([ruleWeekday.ordinal, ...rule.setPositions].filter(Boolean));
  const ordinal = WEEKDAY_ORDINALS.find((candidate) => candidate === position);
  const interval = rule.interval * (rule.frequency === 'YEARLY' ? MONTHS_PER_YEAR : 1);
  if (ordinal === undefined || interval > MAX_RECURRENCE_INTERVAL) {
    return null;
  }
  return {
    pattern: { frequency: 'monthlyByWeekday', ordinal, weekday: ruleWeekday.weekday },
    interval,
  };
}

function findMonthDay({ calendar, monthDays, setPositions, skip }: SourceRule): number | undefined {
  // Outlook writes "day 30, or the last day" as BYMONTHDAY=28,29,30;BYSETPOS=-1.
  const isClamped =
    getOnlyElement(setPositions) === -1 &&
    monthDays.every((day, index) => day === SHORTEST_MONTH_DAYS + index);
  if (skip === 'FORWARD' && monthDays.some((day) => day > SHORTEST_MONTH_DAYS)) {
    return undefined;
  }
  if (setPositions.length > 0) {
    return isClamped ? monthDays.at(-1) : undefined;
  }
  const monthDay = getOnlyElement(monthDays);
  return monthDay === -1 ? DATE_LIMITS[calendar].maxDay : monthDay;
}

function translateMonthDayRule(rule: SourceRule, dayShift: number): TranslatedRule | null {
  const sourceDay = findMonthDay(rule);
  if (sourceDay === undefined) {
    return null;
  }
  const monthDay = sourceDay + dayShift;
  const canLeaveMonth =
    Math.min(sourceDay, monthDay) < 1 ||
    (dayShift !== 0 && Math.max(sourceDay, monthDay) > SHORTEST_MONTH_DAYS);
  const frequency = rule.frequency === 'YEARLY' ? 'yearly' : 'monthlyByDay';
  return canLeaveMonth ? null : { pattern: { frequency }, interval: rule.interval, monthDay };
}

/**
 * Returns the app's rule for the days of `rule` moved by `dayShift`, or null if it has none. The
 * app's rule also occurs in the months that `rule` omits for lack of its day.
 */
export function translateRule(rule: SourceRule, dayShift: number): TranslatedRule | null {
  if (rule.frequency === 'DAILY' || rule.frequency === 'WEEKLY') {
    return translateDayRule(rule, dayShift);
  }
  if (rule.months.length !== (rule.frequency === 'YEARLY' ? 1 : 0)) {
    return null;
  }
  if (rule.weekdays.length === 0) {
    return translateMonthDayRule(rule, dayShift);
  }
  return dayShift === 0 ? translateWeekdayRule(rule) : null;
}

/** Splits a monthly rule on several days, such as the 1st and the 15th, into disjoint rules. */
export function splitRule(rule: SourceRule): SourceRule[] {
  const { frequency, monthDays, setPositions, skip, weekdays } = rule;
  if (frequency !== 'MONTHLY' || setPositions.length > 0 || skip !== 'OMIT') {
    return [rule];
  }
  if (monthDays.length > 1 && monthDays.every((day) => day > 0)) {
    return monthDays.map((day) => ({ ...rule, monthDays: [day] }));
  }
  if (weekdays.length > 1 && weekdays.every(({ ordinal }) => ordinal > 0)) {
    return weekdays.map((weekday) => ({ ...rule, weekdays: [weekday] }));
  }
  return [rule];
}
