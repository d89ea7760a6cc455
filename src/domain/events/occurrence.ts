import { getModulo } from '../math';
import { convertToInstant, convertToIsoDate, type IsoDate, MINUTES_PER_DAY } from '../time';
import type { CalendarEvent, EventTime } from './event';
import type { ExpansionContext } from './expansion-context';

/**
 * A wall minute is a reading of the phone's clock: `epochDay * 1440 + minuteOfDay`. The end is
 * exclusive, and an all-day occurrence runs from midnight to midnight.
 */
export interface Occurrence {
  event: CalendarEvent;
  /**
   * The date that the rule gives, which identifies the occurrence in its series. A prayer-relative
   * occurrence can start on a neighboring date.
   */
  date: IsoDate;
  startWallMinute: number;
  endWallMinute: number;
}

export function getWallDay(wallMinute: number): number {
  return Math.floor(wallMinute / MINUTES_PER_DAY);
}

export function getWallDate(wallMinute: number): IsoDate {
  return convertToIsoDate(getWallDay(wallMinute));
}

export function getWallMinuteOfDay(wallMinute: number): number {
  return getModulo(wallMinute, MINUTES_PER_DAY);
}

export function getWallInstant(wallMinute: number, timeZone: string): Date {
  return convertToInstant(getWallDay(wallMinute), getWallMinuteOfDay(wallMinute), timeZone);
}

export function getDurationMinutes(time: EventTime): number {
  return time.kind === 'allDay' ? time.dayCount * MINUTES_PER_DAY : time.durationMinutes;
}

export function getStartWallMinute(
  time: EventTime,
  epochDay: number,
  context: ExpansionContext,
): number {
  switch (time.kind) {
    case 'fixed':
      return epochDay * MINUTES_PER_DAY + time.startMinuteOfDay;
    case 'allDay':
      return epochDay * MINUTES_PER_DAY;
    case 'prayer':
      return context.getPrayerWallMinute(epochDay, time.prayer, time.offsetMinutes);
  }
}

/** Returns the last epoch day that an interval covers. An end at midnight covers no new day. */
export function getLastCoveredDay(startWallMinute: number, endWallMinute: number): number {
  return getWallDay(Math.max(startWallMinute, endWallMinute - 1));
}

export function getCoveredDates({ startWallMinute, endWallMinute }: Occurrence): {
  firstDate: IsoDate;
  lastDate: IsoDate;
} {
  return {
    firstDate: getWallDate(startWallMinute),
    lastDate: convertToIsoDate(getLastCoveredDay(startWallMinute, endWallMinute)),
  };
}

export function createOccurrence(
  event: CalendarEvent,
  epochDay: number,
  context: ExpansionContext,
): Occurrence {
  const startWallMinute = getStartWallMinute(event.time, epochDay, context);
  return {
    event,
    date: context.getIsoDate(epochDay),
    startWallMinute,
    endWallMinute: startWallMinute + getDurationMinutes(event.time),
  };
}

/** Returns a string that is unique among all occurrences. */
export function getOccurrenceKey({ event, date }: Occurrence): string {
  return `${event.id}:${date}`;
}

/** Returns the route of the occurrence's details. */
export function getOccurrencePath({ event, date }: Pick<Occurrence, 'event' | 'date'>): string {
  return `/events/${encodeURIComponent(event.id)}?date=${date}`;
}

/** Orders by start, then the longer first, then by creation. */
export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    first.startWallMinute - second.startWallMinute ||
    second.endWallMinute - first.endWallMinute ||
    first.event.createdAt - second.event.createdAt
  );
}
