import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { type CalendarSystem, getOtherCalendar, isYearAmbiguous } from '../../domain/calendar';
import { type Conflict, getOverlapStart, getWallDate } from '../../domain/events';
import type { IsoDate } from '../../domain/time';
import type { Formatter } from '../formatter';

/** Returns "On 24 Sha’ban (1 February) and 12 more days". */
export function describeConflictDates(
  i18n: I18n,
  { formatDate, formatNumber }: Formatter,
  conflict: Conflict,
  { calendar, today }: { calendar: CalendarSystem; today: IsoDate },
): string {
  const date = getWallDate(getOverlapStart(conflict));
  const options = { includesYear: isYearAmbiguous(date, today) };
  const firstDate = `${formatDate(date, calendar, options)} (${formatDate(date, getOtherCalendar(calendar), options)})`;
  const dayCount = conflict.overlapCount - 1;
  if (dayCount === 0) {
    return i18n.t(msg`On ${firstDate}`);
  }
  const dayText = formatNumber(dayCount);
  return i18n.t(
    msg`On ${firstDate} and ${plural(dayCount, { one: `${dayText} more day`, other: `${dayText} more days` })}`,
  );
}
