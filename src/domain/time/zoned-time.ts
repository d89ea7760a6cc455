import { getModulo } from '../math';
import { convertToIsoDate, type IsoDate } from './iso-date';
import { getUtcOffsetMinutes } from './time-zone';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './units';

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
