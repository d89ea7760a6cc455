import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { listWeekdays } from '../../domain/calendar';
import type { CalendarEvent, RecurrencePattern, WeekdayOrdinal } from '../../domain/events';
import type { Formatter } from '../formatter';

// More weekdays than this are abbreviated.
const MAX_FULL_WEEKDAY_NAMES = 2;

const NTH_WEEKDAY_MESSAGES: Record<WeekdayOrdinal, (weekdayName: string) => MessageDescriptor> = {
  1: (weekdayName) => msg`First ${weekdayName} of the month`,
  2: (weekdayName) => msg`Second ${weekdayName} of the month`,
  3: (weekdayName) => msg`Third ${weekdayName} of the month`,
  4: (weekdayName) => msg`Fourth ${weekdayName} of the month`,
  [-1]: (weekdayName) => msg`Last ${weekdayName} of the month`,
};

/** Returns "Every week" or "Every 2 weeks". */
export function describeInterval(
  i18n: I18n,
  formatter: Formatter,
  frequency: RecurrencePattern['frequency'],
  interval: number,
): string {
  const count = formatter.formatNumber(interval);
  switch (frequency) {
    case 'daily':
      return i18n.t(msg`${plural(interval, { one: 'Every day', other: `Every ${count} days` })}`);
    case 'weekly':
      return i18n.t(msg`${plural(interval, { one: 'Every week', other: `Every ${count} weeks` })}`);
    case 'monthlyByDay':
    case 'monthlyByWeekday':
      return i18n.t(
        msg`${plural(interval, { one: 'Every month', other: `Every ${count} months` })}`,
      );
    case 'yearly':
      return i18n.t(msg`${plural(interval, { one: 'Every year', other: `Every ${count} years` })}`);
  }
}

function describeWeekdays(
  i18n: I18n,
  { getShortWeekdayName, getWeekdayName }: Formatter,
  { weekdays, firstWeekday }: Extract<RecurrencePattern, { frequency: 'weekly' }>,
): string {
  return listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map(weekdays.length > MAX_FULL_WEEKDAY_NAMES ? getShortWeekdayName : getWeekdayName)
    .reduce((names, nextName) => i18n.t(msg`${names}, ${nextName}`));
}

/** Returns "Every 2 weeks · Monday" or "Last Monday of the month". */
export function describeRecurrence(
  i18n: I18n,
  formatter: Formatter,
  { recurrence, calendar, start }: CalendarEvent,
): string {
  if (recurrence === null) {
    return i18n.t(msg`Does not repeat`);
  }
  const interval = describeInterval(i18n, formatter, recurrence.frequency, recurrence.interval);
  const dayText = formatter.formatNumber(start.day);
  const addInterval = (days: string): string => formatter.joinDetails([interval, days]);
  const describeMonthly = (message: MessageDescriptor): string =>
    recurrence.interval === 1 ? i18n.t(message) : addInterval(i18n.t(message));
  switch (recurrence.frequency) {
    case 'daily':
      return interval;
    case 'weekly':
      return addInterval(describeWeekdays(i18n, formatter, recurrence));
    case 'monthlyByDay':
      return describeMonthly(msg`Day ${dayText} of the month`);
    case 'monthlyByWeekday':
      return describeMonthly(
        NTH_WEEKDAY_MESSAGES[recurrence.ordinal](formatter.getWeekdayName(recurrence.weekday)),
      );
    case 'yearly':
      return addInterval(`${dayText} ${formatter.getMonthName(start.month, calendar)}`);
  }
}
