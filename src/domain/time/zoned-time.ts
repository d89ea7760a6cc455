import { getModulo } from '../math';
import { convertToIsoDate, type IsoDate } from './iso-date';
import { getUtcOffsetMinutes } from './time-zone';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './units';

function getLocalEpochMinute(instant: Date, timeZone: string): number {
  const epochMs = instant.getTime();
  return Math.floor(epochMs / MS_PER_MINUTE + getUtcOffsetMinutes(epochMs, timeZone));
}

/** Returns the calendar date in `timeZone` at `instant`. */
export function getLocalDate(instant: Date, timeZone: string): IsoDate {
  return convertToIsoDate(Math.floor(getLocalEpochMinute(instant, timeZone) / MINUTES_PER_DAY));
}

/** Returns the wall-clock time in `timeZone` at `instant`, as minutes after midnight. */
export function getLocalMinuteOfDay(instant: Date, timeZone: string): number {
  return getModulo(getLocalEpochMinute(instant, timeZone), MINUTES_PER_DAY);
}

/**
 * Returns the instant at which the clock of `timeZone` shows `minuteOfDay` on `epochDay`. As in
 * RFC 5545, a skipped or repeated time takes the offset from before the transition.
 */
export function convertToInstant(epochDay: number, minuteOfDay: number, timeZone: string): Date {
  const localMs = epochDay * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  const getOffsetMs = (epochMs: number): number =>
    getUtcOffsetMinutes(epochMs, timeZone) * MS_PER_MINUTE;
  const isOffsetInEffect = (offsetMs: number): boolean =>
    getOffsetMs(localMs - offsetMs) === offsetMs;
  const earlierOffsetMs = getOffsetMs(localMs - MS_PER_DAY);
  if (isOffsetInEffect(earlierOffsetMs)) {
    return new Date(localMs - earlierOffsetMs);
  }
  const laterOffsetMs = getOffsetMs(localMs + MS_PER_DAY);
  return new Date(localMs - (isOffsetInEffect(laterOffsetMs) ? laterOffsetMs : earlierOffsetMs));
}
