import {
  type EventTime,
  getWallDate,
  getWallInstant,
  getWallMinuteOfDay,
  MAX_EVENT_DAYS,
} from '../../events';
import {
  areTimeZonesEquivalent,
  getUtcOffsetMinutes,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  parseIsoDate,
} from '../../time';
import { SkippedEventError } from '../errors';
import type { SourceEvent } from '../parse/source-event';
import {
  countElapsedMinutes,
  getInstant,
  getSourceMinute,
  type SourceTime,
} from '../parse/source-time';
import type { Schedule, ScheduleConversion } from './import-plan';

export function isOnPhoneClock({ kind, zone }: SourceTime, timeZone: string): boolean {
  return (
    kind === 'date' || (zone.ianaName !== null && areTimeZonesEquivalent(zone.ianaName, timeZone))
  );
}

/** Returns the reading of the clock of `timeZone` at `time`. */
export function convertToWallMinute(time: SourceTime, timeZone: string): number {
  if (isOnPhoneClock(time, timeZone)) {
    return getSourceMinute(time);
  }
  const epochMs = getInstant(time).getTime();
  return Math.floor(epochMs / MS_PER_MINUTE + getUtcOffsetMinutes(epochMs, timeZone));
}

/** Returns the length on the event's own clock, or the elapsed time if it ends in another zone. */
export function getSourceDuration({ start, end }: SourceEvent): number {
  const durationMinutes =
    start.kind === 'date' || start.zone === end.zone
      ? getSourceMinute(end) - getSourceMinute(start)
      : countElapsedMinutes(start, end);
  if (durationMinutes >= 0 && durationMinutes <= MAX_EVENT_DAYS * MINUTES_PER_DAY) {
    return durationMinutes;
  }
  throw new SkippedEventError(
    durationMinutes < 0 ? 'malformed' : 'outOfRange',
    `durationMinutes must be from 0 to ${MAX_EVENT_DAYS} days, received ${durationMinutes}`,
  );
}

export function createSingleSchedule(
  { start }: SourceEvent,
  wallMinute: number,
  durationMinutes: number,
): Schedule {
  const time: EventTime =
    start.kind === 'date'
      ? { kind: 'allDay', dayCount: Math.max(Math.ceil(durationMinutes / MINUTES_PER_DAY), 1) }
      : { kind: 'fixed', startMinuteOfDay: getWallMinuteOfDay(wallMinute), durationMinutes };
  return {
    calendar: 'gregorian',
    start: parseIsoDate(getWallDate(wallMinute)),
    time,
    recurrence: null,
    exceptions: [],
  };
}

/** A wall-clock time in the hour that a transition repeats always means its first instance. */
function isInRepeatedHour(time: SourceTime, wallMinute: number, timeZone: string): boolean {
  return (
    !isOnPhoneClock(time, timeZone) &&
    getInstant(time).getTime() - getWallInstant(wallMinute, timeZone).getTime() >= MS_PER_MINUTE
  );
}

export function convertSingleEvent(source: SourceEvent, timeZone: string): ScheduleConversion {
  const { start, end } = source;
  const sourceDuration = getSourceDuration(source);
  const startMinute = convertToWallMinute(start, timeZone);
  const endMinute =
    start.kind === 'date' ? startMinute + sourceDuration : convertToWallMinute(end, timeZone);
  const isAmbiguous =
    isInRepeatedHour(start, startMinute, timeZone) || isInRepeatedHour(end, endMinute, timeZone);
  return {
    schedules: [createSingleSchedule(source, startMinute, Math.max(endMinute - startMinute, 0))],
    changes: start.kind !== 'date' && isAmbiguous ? [{ kind: 'repeatedHour' }] : [],
  };
}
