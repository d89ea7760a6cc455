import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { getLocalMinuteOfDay, MINUTES_PER_HOUR } from '../domain/time';
import type { Settings } from '../storage';
import type { NumberFormatter } from './number-formatter';

interface TimeParts {
  /** "5:17" or "05:17". */
  clockTime: string;
  /** "AM" or "PM"; null in the 24-hour format. */
  dayPeriod: string | null;
}

export interface TimeFormatter {
  getTimeParts: (minuteOfDay: number) => TimeParts;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** Returns the wall-clock time of `instant` in `timeZone`. */
  formatTime: (instant: Date, timeZone: string) => string;
  /** Returns "1 hour 25 minutes". The Arabic is in the genitive case, to follow a preposition. */
  formatDuration: (totalMinutes: number) => string;
}

const HOURS_PER_DAY_PERIOD = 12;

export function createTimeFormatter(
  i18n: I18n,
  { formatDigits, formatNumber }: NumberFormatter,
  timeFormat: Settings['timeFormat'],
): TimeFormatter {
  function getTimeParts(minuteOfDay: number): TimeParts {
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minute = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
    if (timeFormat === '24h') {
      return {
        clockTime: formatDigits(`${String(hour).padStart(2, '0')}:${minute}`),
        dayPeriod: null,
      };
    }
    return {
      clockTime: formatDigits(`${hour % HOURS_PER_DAY_PERIOD || HOURS_PER_DAY_PERIOD}:${minute}`),
      dayPeriod: i18n.t(hour < HOURS_PER_DAY_PERIOD ? msg`AM` : msg`PM`),
    };
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    const { clockTime, dayPeriod } = getTimeParts(minuteOfDay);
    return dayPeriod === null ? clockTime : `${clockTime}\u00A0${dayPeriod}`;
  }

  function formatDuration(totalMinutes: number): string {
    const hourCount = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minuteCount = totalMinutes % MINUTES_PER_HOUR;
    // A plural's `#` would ignore the digit setting.
    const hourText = formatNumber(hourCount);
    const minuteText = formatNumber(minuteCount);
    const hours = i18n.t(
      msg`${plural(hourCount, { one: `${hourText} hour`, other: `${hourText} hours` })}`,
    );
    const minutes = i18n.t(
      msg`${plural(minuteCount, { one: `${minuteText} minute`, other: `${minuteText} minutes` })}`,
    );
    if (hourCount === 0) {
      return minutes;
    }
    return minuteCount === 0 ? hours : i18n.t(msg`${hours} ${minutes}`);
  }

  return {
    formatDuration,
    getTimeParts,
    formatMinuteOfDay,
    formatTime: (instant, timeZone) => formatMinuteOfDay(getLocalMinuteOfDay(instant, timeZone)),
  };
}
