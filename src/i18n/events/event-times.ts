import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { CalendarSystem } from '../../domain/calendar';
import {
  getCoveredDates,
  getWallDate,
  getWallMinuteOfDay,
  type Occurrence,
  type PrayerEventTime,
} from '../../domain/events';
import { type IsoDate, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/time';
import type { Formatter } from '../formatter';
import { getPrayerName } from '../prayer-names';

interface OccurrenceTimeOptions {
  /** The calendar in which an occurrence of several days names its dates. */
  calendar: CalendarSystem;
  /** The day under which the occurrence is listed. One that began earlier shows only its end. */
  date?: IsoDate;
}

/** Returns "90 min". */
export function formatMinutes(i18n: I18n, formatter: Formatter, minuteCount: number): string {
  const minuteText = formatter.formatNumber(minuteCount);
  return i18n.t(msg`${plural(minuteCount, { other: `${minuteText} min` })}`);
}

/** Returns "20 min" below an hour, and otherwise the full duration. */
export function formatShortDuration(i18n: I18n, formatter: Formatter, minuteCount: number): string {
  return minuteCount < MINUTES_PER_HOUR
    ? formatMinutes(i18n, formatter, minuteCount)
    : formatter.formatDuration(minuteCount);
}

/** Returns "20 min after Asr". */
export function describePrayerOffset(
  i18n: I18n,
  formatter: Formatter,
  prayerName: string,
  offsetMinutes: number,
): string {
  if (offsetMinutes === 0) {
    return i18n.t(msg`At ${prayerName}`);
  }
  const offset = formatShortDuration(i18n, formatter, Math.abs(offsetMinutes));
  return i18n.t(
    offsetMinutes > 0 ? msg`${offset} after ${prayerName}` : msg`${offset} before ${prayerName}`,
  );
}

/** Returns "3:27 – 4:15 PM", "11:00 AM – 1:00 PM", or one time if the occurrence has no duration. */
export function formatTimeRange(
  { formatMinuteOfDay, getTimeParts }: Formatter,
  { startWallMinute, endWallMinute }: Occurrence,
): string {
  const start = getWallMinuteOfDay(startWallMinute);
  const end = getWallMinuteOfDay(endWallMinute);
  if (startWallMinute === endWallMinute) {
    return formatMinuteOfDay(start);
  }
  const { clockTime, dayPeriod } = getTimeParts(start);
  const sharesDayPeriod = start < end && dayPeriod === getTimeParts(end).dayPeriod;
  return `${sharesDayPeriod ? clockTime : formatMinuteOfDay(start)} – ${formatMinuteOfDay(end)}`;
}

/** Returns "20 min after Asr", with the name that the prayer has on `date`. */
export function describePrayerStart(
  i18n: I18n,
  formatter: Formatter,
  { prayer, offsetMinutes }: PrayerEventTime,
  date: IsoDate,
): string {
  return describePrayerOffset(i18n, formatter, i18n.t(getPrayerName(prayer, date)), offsetMinutes);
}

export function describeClockTimes(
  i18n: I18n,
  formatter: Formatter,
  occurrence: Occurrence,
  { calendar, date }: OccurrenceTimeOptions,
): string {
  const { startWallMinute, endWallMinute } = occurrence;
  const startDate = getWallDate(startWallMinute);
  const beganEarlier = date !== undefined && date > startDate;
  if (!beganEarlier && endWallMinute - startWallMinute < MINUTES_PER_DAY) {
    return formatTimeRange(formatter, occurrence);
  }
  const startTime = formatter.formatMinuteOfDay(getWallMinuteOfDay(startWallMinute));
  const endTime = formatter.formatMinuteOfDay(getWallMinuteOfDay(endWallMinute));
  const endDate = formatter.formatDate(getWallDate(endWallMinute), calendar);
  if (!beganEarlier) {
    return i18n.t(msg`${startTime} until ${endDate}, ${endTime}`);
  }
  return i18n.t(
    date === getWallDate(endWallMinute) ? msg`Until ${endTime}` : msg`Until ${endDate}, ${endTime}`,
  );
}

/** Returns "All day", "7:30 – 9:00 PM" or "20 min after Asr · 3:27 – 4:15 PM". */
export function describeOccurrenceTime(
  i18n: I18n,
  formatter: Formatter,
  occurrence: Occurrence,
  options: OccurrenceTimeOptions,
): string {
  const { time } = occurrence.event;
  if (time.kind === 'allDay') {
    const { firstDate, lastDate } = getCoveredDates(occurrence);
    const allDay = i18n.t(msg`All day`);
    const dates = formatter.formatDateRange(firstDate, lastDate, options.calendar);
    return firstDate === lastDate ? allDay : formatter.joinDetails([allDay, dates]);
  }
  const clockTimes = describeClockTimes(i18n, formatter, occurrence, options);
  if (time.kind === 'fixed') {
    return clockTimes;
  }
  return formatter.joinDetails([
    describePrayerStart(i18n, formatter, time, occurrence.date),
    clockTimes,
  ]);
}
