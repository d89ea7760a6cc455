import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { CalendarSystem } from '../../domain/calendar';
import { type EventReminder, getWallDate } from '../../domain/events';
import { countDaysBetween, DAYS_PER_WEEK, getLocalDate, MINUTES_PER_DAY } from '../../domain/time';
import type { Formatter } from '../formatter';
import { describeOccurrenceTime, formatShortDuration } from './event-times';

function formatLeadTime(i18n: I18n, formatter: Formatter, minutesBefore: number): string {
  const dayCount = minutesBefore / MINUTES_PER_DAY;
  const weekCount = dayCount / DAYS_PER_WEEK;
  if (Number.isInteger(weekCount)) {
    const weekText = formatter.formatNumber(weekCount);
    return i18n.t(
      msg`${plural(weekCount, { one: `${weekText} week`, other: `${weekText} weeks` })}`,
    );
  }
  if (Number.isInteger(dayCount)) {
    const dayText = formatter.formatNumber(dayCount);
    return i18n.t(
      msg({
        context: 'after a preposition',
        message: plural(dayCount, { one: `${dayText} day`, other: `${dayText} days` }),
      }),
    );
  }
  return formatShortDuration(i18n, formatter, minutesBefore);
}

/** Returns "15 min before" or "1 day before". */
export function describeLeadTime(
  i18n: I18n,
  formatter: Formatter,
  minutesBefore: number,
  isAllDay: boolean,
): string {
  if (minutesBefore === 0) {
    return i18n.t(isAllDay ? msg`On the day` : msg`At the start`);
  }
  const leadTime = formatLeadTime(i18n, formatter, minutesBefore);
  return i18n.t(msg`${leadTime} before`);
}

/** Returns a notification's body: "In 15 minutes · 7:30 – 9:00 PM" or "Tomorrow · All day". */
export function describeEventReminder(
  i18n: I18n,
  formatter: Formatter,
  { occurrence, minutesBefore, instant }: EventReminder,
  { calendar, timeZone }: { calendar: CalendarSystem; timeZone: string },
): string {
  function describeStart(): string {
    if (occurrence.event.time.kind !== 'allDay' && minutesBefore < MINUTES_PER_DAY) {
      const duration = formatter.formatDuration(minutesBefore);
      return i18n.t(minutesBefore === 0 ? msg`Starting now` : msg`In ${duration}`);
    }
    const startDate = getWallDate(occurrence.startWallMinute);
    const deliveryDate = getLocalDate(instant, timeZone);
    return countDaysBetween(deliveryDate, startDate) <= 1
      ? formatter.getDayName(startDate, deliveryDate)
      : formatter.formatDate(startDate, calendar, { includesWeekday: true });
  }

  const time = describeOccurrenceTime(i18n, formatter, occurrence, { calendar });
  return formatter.joinDetails([describeStart(), time]);
}
