import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { type CalendarSystem, getOtherCalendar } from '../../domain/calendar';
import { type Conflict, getOverlapStart, getWallDate } from '../../domain/events';
import type { Formatter } from '../formatter';

/** Returns "On 24 Sha’ban (1 February) and 12 more days". */
export function describeConflictDates(
  i18n: I18n,
  { formatDate, formatNumber }: Formatter,
  conflict: Conflict,
  calendar: CalendarSystem,
): string {
  const date = getWallDate(getOverlapStart(conflict));
  const firstDate = `${formatDate(date, calendar)} (${formatDate(date, getOtherCalendar(calendar))})`;
  const dayCount = conflict.overlapCount - 1;
  if (dayCount === 0) {
    return i18n.t(msg`On ${firstDate}`);
  }
  const dayText = formatNumber(dayCount);
  return i18n.t(
    msg`On ${firstDate} and ${plural(dayCount, { one: `${dayText} more day`, other: `${dayText} more days` })}`,
  );
}
