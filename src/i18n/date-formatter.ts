import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { type CalendarSystem, getDateFields } from '../domain/calendar';
import { getElement } from '../domain/math';
import { countDaysBetween, getWeekday, type IsoDate, type Weekday } from '../domain/time';
import {
  MONTH_NAMES,
  SHORT_MONTH_NAMES,
  SHORT_WEEKDAY_NAMES,
  WEEKDAY_NAMES,
} from './calendar-names';
import type { NumberFormatter } from './number-formatter';

/** The day and month are always included. */
interface DateOptions {
  includesWeekday?: boolean;
  includesYear?: boolean;
}

export interface DateFormatter {
  getMonthName: (month: number, calendar: CalendarSystem) => string;
  getShortMonthName: (month: number, calendar: CalendarSystem) => string;
  getWeekdayName: (weekday: Weekday) => string;
  getShortWeekdayName: (weekday: Weekday) => string;
  /** Returns "Sha’ban 1448" for any date of that month. */
  formatMonth: (date: IsoDate, calendar: CalendarSystem) => string;
  /** Returns "Yesterday", "Today", "Tomorrow" or the weekday's name. */
  getDayName: (date: IsoDate, today: IsoDate) => string;
  /** Returns "10 Sha’ban", up to "Monday, 10 Sha’ban 1448". */
  formatDate: (date: IsoDate, calendar: CalendarSystem, options?: DateOptions) => string;
  /** Returns "13 – 15 Sha’ban" or "9 January – 7 February". `options` applies to the last date. */
  formatDateRange: (
    firstDate: IsoDate,
    lastDate: IsoDate,
    calendar: CalendarSystem,
    options?: DateOptions,
  ) => string;
}

const NEARBY_DAY_NAMES = new Map([
  [-1, msg`Yesterday`],
  [0, msg`Today`],
  [1, msg`Tomorrow`],
]);

/** Formats from integer fields: on a phone, `Intl` follows the system's calendar and digits. */
export function createDateFormatter(
  i18n: I18n,
  { formatNumber }: NumberFormatter,
  hijriAdjustmentDays: number,
): DateFormatter {
  function getMonthName(month: number, calendar: CalendarSystem): string {
    return i18n.t(getElement(MONTH_NAMES[calendar], month - 1));
  }

  function getWeekdayName(weekday: Weekday): string {
    return i18n.t(getElement(WEEKDAY_NAMES, weekday));
  }

  function getDayName(date: IsoDate, today: IsoDate): string {
    const name = NEARBY_DAY_NAMES.get(countDaysBetween(today, date));
    return name ? i18n.t(name) : getWeekdayName(getWeekday(date));
  }

  function formatDate(date: IsoDate, calendar: CalendarSystem, options: DateOptions = {}): string {
    const { year, month, day } = getDateFields(date, calendar, hijriAdjustmentDays);
    const dayAndMonth = `${formatNumber(day)} ${getMonthName(month, calendar)}`;
    const dateText = options.includesYear ? `${dayAndMonth} ${formatNumber(year)}` : dayAndMonth;
    if (!options.includesWeekday) {
      return dateText;
    }
    const weekdayName = getWeekdayName(getWeekday(date));
    return i18n.t(msg`${weekdayName}, ${dateText}`);
  }

  function formatMonth(date: IsoDate, calendar: CalendarSystem): string {
    const { year, month } = getDateFields(date, calendar, hijriAdjustmentDays);
    return `${getMonthName(month, calendar)} ${formatNumber(year)}`;
  }

  const formatDateRange: DateFormatter['formatDateRange'] = (
    firstDate,
    lastDate,
    calendar,
    options,
  ) => {
    const lastText = formatDate(lastDate, calendar, options);
    if (firstDate === lastDate) {
      return lastText;
    }
    const first = getDateFields(firstDate, calendar, hijriAdjustmentDays);
    const last = getDateFields(lastDate, calendar, hijriAdjustmentDays);
    if (first.year !== last.year) {
      return `${formatDate(firstDate, calendar, options)} – ${lastText}`;
    }
    const isOneMonth = first.month === last.month;
    return `${isOneMonth ? formatNumber(first.day) : formatDate(firstDate, calendar)} – ${lastText}`;
  };

  return {
    formatDateRange,
    formatMonth,
    getShortMonthName: (month, calendar) =>
      i18n.t(getElement(SHORT_MONTH_NAMES[calendar], month - 1)),
    getShortWeekdayName: (weekday) => i18n.t(getElement(SHORT_WEEKDAY_NAMES, weekday)),
    getMonthName,
    getWeekdayName,
    getDayName,
    formatDate,
  };
}
