import { getModulo } from '../../math';
import {
  convertToEpochDay,
  isIsoDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from '../../time';
import { SkippedEventError } from '../errors';
import type { JcalProperty } from '../jcal';
import { createIanaZone, type SourceZone, type ZoneResolver } from './source-zone';

/** A DATE or DATE-TIME value, on the clock of `zone`. */
export interface SourceTime {
  kind: 'date' | 'local' | 'utc';
  epochDay: number;
  minuteOfDay: number;
  second: number;
  zone: SourceZone;
}

const UTC_ZONE = createIanaZone('UTC');
// ical.js appends "T::" to a date that lacks VALUE=DATE.
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T([01]\d|2[0-3]):([0-5]\d):(\d\d)(Z?)|T\s*::)?$/;

/** Parses a jCal value. `zone` applies unless the value is in UTC. */
export function parseTime(value: unknown, zone: SourceZone): SourceTime {
  const [, date = '', hour, minute, second, utcSuffix] = TIME_PATTERN.exec(String(value)) ?? [];
  if (!isIsoDate(date)) {
    throw new SkippedEventError(
      'malformed',
      `value must be a DATE or DATE-TIME, received "${String(value)}"`,
    );
  }
  const epochDay = convertToEpochDay(date);
  if (hour === undefined) {
    return { kind: 'date', epochDay, minuteOfDay: 0, second: 0, zone };
  }
  return {
    kind: utcSuffix ? 'utc' : 'local',
    epochDay,
    minuteOfDay: Number(hour) * MINUTES_PER_HOUR + Number(minute),
    second: Number(second),
    zone: utcSuffix ? UTC_ZONE : zone,
  };
}

/** Returns each value of a property. A value without a TZID takes `floatingZone`. */
export function readTimes(
  [name, { tzid }, valueType, ...values]: JcalProperty,
  floatingZone: SourceZone,
  resolveZone: ZoneResolver,
): SourceTime[] {
  if (valueType === 'period') {
    throw new SkippedEventError('unsupportedRule', `${name} must not have VALUE=PERIOD`);
  }
  const zone = tzid === undefined || valueType === 'date' ? floatingZone : resolveZone(tzid);
  return values.map((value) => parseTime(value, zone));
}

export function getInstant({ epochDay, minuteOfDay, zone }: SourceTime): Date {
  return zone.convertToInstant(epochDay, minuteOfDay);
}

/** Returns `epochDay * 1440 + minuteOfDay`, on the clock of the time's own zone. */
export function getSourceMinute({ epochDay, minuteOfDay }: SourceTime): number {
  return epochDay * MINUTES_PER_DAY + minuteOfDay;
}

export function countElapsedMinutes(start: SourceTime, end: SourceTime): number {
  return Math.round((getInstant(end).getTime() - getInstant(start).getTime()) / MS_PER_MINUTE);
}

/** Returns the UTC time that is `seconds` of elapsed time after `time`. */
export function addSeconds(time: SourceTime, seconds: number): SourceTime {
  const epochSecond = getInstant(time).getTime() / MS_PER_SECOND + time.second + seconds;
  const epochMinute = Math.floor(epochSecond / SECONDS_PER_MINUTE);
  return {
    kind: 'utc',
    epochDay: Math.floor(epochMinute / MINUTES_PER_DAY),
    minuteOfDay: getModulo(epochMinute, MINUTES_PER_DAY),
    second: getModulo(epochSecond, SECONDS_PER_MINUTE),
    zone: UTC_ZONE,
  };
}
