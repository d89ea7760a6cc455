import {
  convertToEpochDay,
  convertToInstant,
  getLocalDate,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
} from '../time';

/** Asks the user to open the app, which extends the schedule. */
export interface RenewalNotice {
  kind: 'notice';
  id: 'notice';
  instant: Date;
  channel: 'notice';
}

// A waking hour that is far from every adhan, which another notification's sound would stop.
const NOTICE_MINUTE_OF_DAY = 9 * MINUTES_PER_HOUR;

/**
 * Returns a notice on the morning of the day before `firstOmittedInstant` or, once that morning has
 * passed, a minute before that instant. Returns null if that has passed too.
 */
export function planRenewalNotice(
  firstOmittedInstant: Date,
  now: Date,
  timeZone: string,
): RenewalNotice | null {
  const epochDay = convertToEpochDay(getLocalDate(firstOmittedInstant, timeZone));
  const instant = [
    convertToInstant(epochDay - 1, NOTICE_MINUTE_OF_DAY, timeZone),
    new Date(firstOmittedInstant.getTime() - MS_PER_MINUTE),
  ].find((candidate) => candidate > now);
  return instant ? { kind: 'notice', id: 'notice', instant, channel: 'notice' } : null;
}
