import { RRuleTemporal } from 'rrule-temporal';

import type { CalendarEvent, Recurrence } from '../../src/domain/events';
import { getElement } from '../../src/domain/math';
import type { IsoDate, Weekday } from '../../src/domain/time';

const SHORTEST_MONTH_DAYS = 28;

function getWeekdayCode(weekday: Weekday): string {
  return getElement(['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'], weekday);
}

function formatUtcMidnight(date: IsoDate): string {
  return `${date.replaceAll('-', '')}T000000Z`;
}

function formatPattern(recurrence: Recurrence): string {
  switch (recurrence.frequency) {
    case 'daily':
      return 'FREQ=DAILY';
    case 'weekly':
      return `FREQ=WEEKLY;BYDAY=${recurrence.weekdays.map(getWeekdayCode).join()};WKST=${getWeekdayCode(recurrence.firstWeekday)}`;
    case 'monthlyByDay':
      return 'FREQ=MONTHLY';
    case 'monthlyByWeekday':
      return `FREQ=MONTHLY;BYDAY=${recurrence.ordinal}${getWeekdayCode(recurrence.weekday)}`;
    case 'yearly':
      return 'FREQ=YEARLY';
  }
}

/** Omits RSCALE where it changes nothing, since the library is faster without it. */
function formatScale({ calendar, start }: CalendarEvent, { frequency }: Recurrence): string {
  if (frequency === 'daily' || frequency === 'weekly') {
    return '';
  }
  if (calendar === 'hijri') {
    return 'RSCALE=ISLAMIC-UMALQURA;SKIP=BACKWARD;';
  }
  const needsClamping = frequency !== 'monthlyByWeekday' && start.day > SHORTEST_MONTH_DAYS;
  return needsClamping ? 'RSCALE=GREGORIAN;SKIP=BACKWARD;' : '';
}

/** Returns the rule of `event` in rrule-temporal, which takes its dates in the Gregorian calendar. */
export function createOracleRule(
  event: CalendarEvent,
  startDate: IsoDate,
  untilDate: IsoDate | null,
): RRuleTemporal {
  const { recurrence } = event;
  if (recurrence === null) {
    throw new TypeError(`recurrence must not be null in the event "${event.id}"`);
  }
  const until = untilDate === null ? '' : `;UNTIL=${formatUtcMidnight(untilDate)}`;
  const rule = `${formatScale(event, recurrence)}${formatPattern(recurrence)};INTERVAL=${recurrence.interval}${until}`;
  return new RRuleTemporal({
    rruleString: `DTSTART:${formatUtcMidnight(startDate)}\nRRULE:${rule}`,
    cache: false,
  });
}
