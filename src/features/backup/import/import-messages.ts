import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { MAX_REMINDER_COUNT } from '../../../domain/events';
import type { ImportChange, SkipReason } from '../../../domain/icalendar';
import type { Formatter } from '../../../i18n';

export const SKIP_MESSAGES: Record<SkipReason, MessageDescriptor> = {
  malformed: msg`Its entry in the file is damaged, or its dates aren’t valid.`,
  canceled: msg`It was canceled.`,
  notEvent: msg`It’s a task or a note, not an event.`,
  unknownTimeZone: msg`Its time zone isn’t recognized.`,
  unsupportedCalendar: msg`It repeats by a calendar other than Gregorian or Umm al-Qura.`,
  unsupportedRule: msg`It repeats in a way that this app can’t follow.`,
  outOfRange: msg`It lasts longer than a year, or its date is too far away.`,
  noOccurrence: msg`All of its dates were deleted or moved.`,
};

export function describeChange(
  change: ImportChange,
  { formatDate, formatNumber }: Formatter,
): MessageDescriptor {
  const maxCount = formatNumber(MAX_REMINDER_COUNT);
  const date =
    'lastExactDate' in change
      ? formatDate(change.lastExactDate, 'gregorian', { includesYear: true })
      : '';
  switch (change.kind) {
    case 'missingTitle':
      return msg`It has no title in the file.`;
    case 'shortenedTitle':
      return msg`Its title is shortened, and kept in full in the notes.`;
    case 'shortenedNotes':
      return msg`Its notes are too long, so their end is left out.`;
    case 'droppedAlarms':
      return msg`Some reminders are left out. An event has up to ${maxCount}, within the four weeks before it.`;
    case 'emailAlarm':
      return msg`Its email reminder becomes a notification.`;
    case 'droppedSeconds':
      return msg`The seconds of its times are left out.`;
    case 'repeatedHour':
      return msg`It falls in the hour that repeats when clocks go back, so check its times.`;
    case 'inexactException':
      return msg`A deleted date doesn’t match its start time, so that whole day is left out.`;
    case 'futureOverride':
      return msg`This change was meant for later dates too, but applies only to this one.`;
    case 'splitByClock':
      return msg`Daylight saving moves its time on your clock, so it’s added in several parts.`;
    case 'splitByRule':
      return msg`This app lacks its repeat rule, so its dates are added as separate events.`;
    case 'endsEarly':
      return msg`Dates after ${date} are left out.`;
    case 'clockDrift':
      return msg`After ${date} its time no longer follows daylight saving.`;
    case 'clampsMonthEnd':
      return msg`After ${date} it also falls on the last day of shorter months.`;
  }
}
